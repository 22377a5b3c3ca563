"""Convex fits on fixed features."""

from collections.abc import Callable, Iterable

import torch
from torch import Tensor, nn
from torch.nn import functional

from plant_model.dataset import Photo
from plant_model.network import embed_features

ITERATION_COUNT = 60
WEIGHT_PENALTY = 7e-4
WHITENING_SHRINKAGE = 3
WHITENED_NORM = 10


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


def fit_linear_head(
    head: nn.Linear, features: Tensor, photos: list[Photo], logit_offsets: Tensor
) -> None:
    """Fit a logistic regression on whitened embeddings, and fold the whitening into `head`.

    `head(embed_features(features)) + logit_offsets` are then logits under a uniform class prior.
    """
    embeddings = embed_features(features)
    mean = embeddings.mean(dim=0)
    eigenvalues, eigenvectors = torch.linalg.eigh(embeddings.T.cov())
    whitening = eigenvectors / (eigenvalues + WHITENING_SHRINKAGE * eigenvalues.mean()).sqrt()
    whitening *= WHITENED_NORM / ((embeddings - mean) @ whitening).norm(dim=1).mean()
    inputs = (embeddings - mean) @ whitening

    weight = torch.zeros_like(head.weight, requires_grad=True)
    bias = (-logit_offsets.mean(dim=0)).requires_grad_()
    class_indices, log_prior = get_class_indices(photos), compute_log_prior(photos)

    def compute_loss() -> Tensor:
        logits = functional.linear(inputs, weight, bias) + logit_offsets + log_prior
        penalty = WEIGHT_PENALTY * weight.square().sum()
        return functional.cross_entropy(logits, class_indices) + penalty

    minimize_loss(compute_loss, [weight, bias])
    with torch.no_grad():
        head.weight.copy_(weight @ whitening.T)
        head.bias.copy_(bias - head.weight @ mean)
