"""Tensors from photos, and the solver for the small convex fits."""

from collections.abc import Callable, Iterable

import torch
from torch import Tensor

from plant_model.dataset import Photo

ITERATION_COUNT = 60


def get_class_indices(photos: list[Photo]) -> Tensor:
    return torch.tensor([photo.class_index for photo in photos])


def compute_log_prior(photos: list[Photo]) -> Tensor:
    return torch.log(get_class_indices(photos).bincount() / len(photos))


def minimize_loss(compute_loss: Callable[[], Tensor], parameters: Iterable[Tensor]) -> None:
    optimizer = torch.optim.LBFGS(
        parameters, max_iter=ITERATION_COUNT, line_search_fn="strong_wolfe"
    )

    def compute_gradients() -> Tensor:
        optimizer.zero_grad()
        loss = compute_loss()
        loss.backward()
        return loss.detach()

    optimizer.step(compute_gradients)
