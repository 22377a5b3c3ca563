"""Turns the network's logits into calibrated probabilities."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from plant_model.dataset import REJECTION_CLASSES, Photo
from plant_model.distillation import compute_condition_loss
from plant_model.fitting import get_class_indices, minimize_loss

# 0 treats all classes as equally likely; 1 follows their photo counts, which hides rare classes.
PRIOR_WEIGHT = 0.5


class Calibration(nn.Module):
    """Temperature scaling of both heads, and a bias for each of `REJECTION_CLASSES`."""

    def __init__(self, log_prior: Tensor) -> None:
        super().__init__()
        self.log_prior = log_prior
        self.class_scale = nn.Parameter(torch.ones(1))
        self.rejection_biases = nn.Parameter(torch.zeros(len(REJECTION_CLASSES)))
        self.condition_scale = nn.Parameter(torch.ones(1))

    def forward(self, class_logits: Tensor, healthy_logits: Tensor) -> tuple[Tensor, Tensor]:
        plant_biases = torch.zeros(len(self.log_prior) - len(REJECTION_CLASSES))
        biases = torch.cat([plant_biases, self.rejection_biases])
        return (
            self.class_scale * (class_logits + PRIOR_WEIGHT * self.log_prior) + biases,
            self.condition_scale * healthy_logits,
        )

    def fit_parameters(
        self, class_logits: Tensor, healthy_logits: Tensor, photos: list[Photo]
    ) -> None:
        class_indices = get_class_indices(photos)

        def compute_loss() -> Tensor:
            scaled_class_logits, scaled_healthy_logits = self(class_logits, healthy_logits)
            class_loss = functional.cross_entropy(scaled_class_logits, class_indices)
            return class_loss + compute_condition_loss(scaled_healthy_logits, photos)

        minimize_loss(compute_loss, self.parameters())
