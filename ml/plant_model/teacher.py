"""AIY Plants V1 as a teacher: its feature maps, its species and a head for the garden classes."""

from concurrent.futures import Executor
from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor, nn
from torch.nn import functional

from plant_model import aiy
from plant_model.aiy_head import (
    EVIDENCE_FLOOR,
    EVIDENCE_TEMPERATURE,
    EVIDENCE_WEIGHT,
    build_membership_matrix,
)
from plant_model.dataset import Dataset, Photo
from plant_model.fitting import fit_linear_head
from plant_model.images import load_images, normalize_images
from plant_model.network import FEATURE_COUNT, embed_features
from plant_model.onnx_tools import create_session


class TeacherOutputs(NamedTuple):
    middle_map: Tensor
    bottleneck_map: Tensor
    feature_map: Tensor
    features: Tensor
    species_logits: Tensor


class Teacher(nn.Module):
    """The state dictionary holds only what `fit_class_head` computes, and no AIY weight."""

    def __init__(self, tflite_path: Path, dataset: Dataset) -> None:
        super().__init__()
        self.session = create_session(aiy.convert_aiy_model(tflite_path))
        self.species_head = [
            torch.from_numpy(array) for array in aiy.read_aiy_classifier(tflite_path)
        ]
        self.membership = torch.from_numpy(
            build_membership_matrix(aiy.read_aiy_species(tflite_path), dataset.plant_classes)
        )
        self.class_head = nn.Linear(FEATURE_COUNT, dataset.class_count).requires_grad_(False)

    def forward(self, pixels: NDArray[np.float32]) -> TeacherOutputs:
        return TeacherOutputs(*map(torch.from_numpy, self.session.run(None, {"pixels": pixels})))

    def compute_species_logits(self, features: Tensor) -> Tensor:
        return functional.linear(features, *self.species_head)

    def compute_class_logits(self, features: Tensor) -> Tensor:
        """Return the logits of the garden classes under a uniform class prior."""
        return self.class_head(embed_features(features)) + self._compute_evidence(features)

    def extract_features(self, photos: list[Photo], executor: Executor) -> Tensor:
        def extract_photo_features(photo: Photo) -> Tensor:
            return self(normalize_images(load_images([photo], aiy.AIY_INPUT_SIZE))).features

        return torch.cat(list(executor.map(extract_photo_features, photos)))

    def fit_class_head(self, features: Tensor, photos: list[Photo]) -> None:
        fit_linear_head(self.class_head, features, photos, self._compute_evidence(features))

    def _compute_evidence(self, features: Tensor) -> Tensor:
        probabilities = (self.compute_species_logits(features) / EVIDENCE_TEMPERATURE).softmax(
            dim=1
        )
        return EVIDENCE_WEIGHT * torch.log(probabilities @ self.membership + EVIDENCE_FLOOR)
