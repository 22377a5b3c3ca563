"""The training objective: match the teacher's feature maps and predictions, and the labels."""

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor, nn
from torch.nn import functional

from plant_model.aiy import AIY_INPUT_SIZE, OUTPUTS
from plant_model.dataset import NON_PLANT, Photo
from plant_model.fitting import get_class_indices
from plant_model.images import load_augmented_images, normalize_images
from plant_model.network import (
    BOTTLENECK_CHANNEL_COUNT,
    MIDDLE_CHANNEL_COUNT,
    NetworkOutputs,
    PlantNetwork,
    embed_features,
)
from plant_model.onnx_conversion import convert_to_onnx
from plant_model.onnx_tools import create_session
from plant_model.teacher import Teacher, TeacherOutputs

LOSS_WEIGHTS = {
    "middle_map": 1.0,
    "bottleneck_map": 4.0,
    "feature_map": 2.0,
    "embedding": 2.0,
    "teacher_species": 0.5,
    "teacher_classes": 0.5,
    "class_label": 0.5,
    "condition_label": 1.5,
}
DISTILLATION_TEMPERATURE = 2
# Plant photos without a condition label are almost all of healthy plants. Counting them as weakly
# healthy keeps flowers, bark and coloured foliage from being read as disease.
UNLABELLED_CONDITION_WEIGHT = 0.15


class Distillation(nn.Module):
    """A `PlantNetwork` with the linear adapters that map its channels to the teacher's."""

    def __init__(self, network: PlantNetwork, teacher: Teacher, log_prior: Tensor) -> None:
        super().__init__()
        self.network = network
        self.teacher = teacher
        self.log_prior = log_prior
        self.middle_adapter = nn.Conv2d(MIDDLE_CHANNEL_COUNT, OUTPUTS["middle_map"][1][0], 1)
        self.bottleneck_adapter = nn.Conv2d(
            BOTTLENECK_CHANNEL_COUNT, OUTPUTS["bottleneck_map"][1][0], 1
        )
        # ONNX Runtime runs the frozen, high-resolution stem faster than eager PyTorch does.
        pixels = torch.zeros(1, 3, AIY_INPUT_SIZE, AIY_INPUT_SIZE)
        self.stem_session = create_session(
            convert_to_onnx(network.stem, {"pixels": pixels}, ["stem_map"])
        )
        self.to(memory_format=torch.channels_last)

    def forward(self, images: NDArray[np.uint8]) -> tuple[NetworkOutputs, TeacherOutputs]:
        pixels = normalize_images(images)
        stem_map = torch.from_numpy(self.stem_session.run(None, {"pixels": pixels})[0])
        return self.network(stem_map.contiguous(memory_format=torch.channels_last)), self.teacher(
            pixels
        )

    def initialize_new_layers(self, photos: list[Photo]) -> None:
        """Fit the new layers by least squares, so that early steps keep the ImageNet features."""
        with torch.no_grad():
            student, teacher = self(load_augmented_images(photos, AIY_INPUT_SIZE, seed=0))
            for adapter, inputs, targets in (
                (self.middle_adapter, student.middle_map, teacher.middle_map),
                (self.bottleneck_adapter, student.bottleneck_map, teacher.bottleneck_map),
            ):
                adapter.weight.copy_(_fit_convolution(inputs, targets))
                adapter.bias += (targets - adapter(inputs)).mean(dim=(0, 2, 3))
            convolution, batch_norm, _ = self.network.feature_layer
            convolution.weight.copy_(_fit_convolution(student.bottleneck_map, teacher.feature_map))
            # This scale and shift give the features the mean and sparsity of the teacher's.
            batch_norm.weight.fill_(2)
            batch_norm.bias.fill_(-3)
        self.network.class_head.load_state_dict(self.teacher.class_head.state_dict())

    def compute_losses(self, photos: list[Photo], seed: int) -> dict[str, Tensor]:
        """Return each term of `LOSS_WEIGHTS` for one augmented view of `photos`."""
        student, teacher = self(load_augmented_images(photos, AIY_INPUT_SIZE, seed))
        class_indices = get_class_indices(photos)
        return {
            "middle_map": _compute_relative_error(
                self.middle_adapter(student.middle_map), teacher.middle_map
            ),
            "bottleneck_map": _compute_relative_error(
                self.bottleneck_adapter(student.bottleneck_map), teacher.bottleneck_map
            ),
            "feature_map": _compute_relative_error(student.feature_map, teacher.feature_map),
            "embedding": _compute_relative_error(
                embed_features(student.features), embed_features(teacher.features)
            ),
            "teacher_species": _compute_divergence(
                self.teacher.compute_species_logits(student.features), teacher.species_logits
            ),
            "teacher_classes": _compute_divergence(
                student.class_logits, self.teacher.compute_class_logits(teacher.features)
            ),
            "class_label": functional.cross_entropy(
                student.class_logits + self.log_prior, class_indices
            ),
            "condition_label": compute_condition_loss(student.healthy_logits, photos),
        }


def _fit_convolution(inputs: Tensor, targets: Tensor) -> Tensor:
    inputs, targets = (maps.transpose(0, 1).flatten(1) for maps in (inputs, targets))
    inputs = inputs - inputs.mean(dim=1, keepdim=True)
    gram = inputs @ inputs.T
    ridge = 0.1 * gram.diagonal().mean() * torch.eye(len(gram))
    return torch.linalg.solve(gram + ridge, inputs @ targets.T).T[:, :, None, None]


def _compute_relative_error(prediction: Tensor, target: Tensor) -> Tensor:
    return functional.mse_loss(prediction, target) / target.var()


def _compute_divergence(student_logits: Tensor, teacher_logits: Tensor) -> Tensor:
    return DISTILLATION_TEMPERATURE**2 * functional.kl_div(
        (student_logits / DISTILLATION_TEMPERATURE).log_softmax(dim=1),
        (teacher_logits / DISTILLATION_TEMPERATURE).softmax(dim=1),
        reduction="batchmean",
    )


def compute_condition_loss(healthy_logits: Tensor, photos: list[Photo]) -> Tensor:
    targets = torch.tensor([float(photo.condition != "diseased") for photo in photos])
    weights = torch.tensor([_get_condition_weight(photo) for photo in photos])
    return functional.binary_cross_entropy_with_logits(healthy_logits, targets, weights)


def _get_condition_weight(photo: Photo) -> float:
    if photo.scientific_name == NON_PLANT:
        return 0.0
    return UNLABELLED_CONDITION_WEIGHT if photo.condition == "unknown" else 1.0
