"""The distilled network and the ImageNet branch, averaged."""

import copy
from concurrent.futures import Executor

import torch
from torch import Tensor, nn

from plant_model.aiy import AIY_INPUT_SIZE
from plant_model.dataset import Photo
from plant_model.fitting import fit_linear_head
from plant_model.network import ImageNetBranch, PlantNetwork
from plant_model.onnx_conversion import run_on_photos

IMAGENET_BRANCH_WEIGHT = 0.3


class Ensemble(nn.Module):
    def __init__(self, network: PlantNetwork) -> None:
        super().__init__()
        self.network = network
        self.imagenet_branch = ImageNetBranch(network.class_head.out_features)

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """Return the class logits, the healthy logits and the stem's output."""
        stem_map = self.network.stem(pixels)
        original = self.network(stem_map)
        mirrored = self.network(self.network.stem(pixels.flip(3)))
        distilled_logits = (original.class_logits + mirrored.class_logits) / 2
        return (
            distilled_logits.lerp(self.imagenet_branch(stem_map), IMAGENET_BRANCH_WEIGHT),
            (original.healthy_logits + mirrored.healthy_logits) / 2,
            stem_map,
        )

    def fit_class_heads(self, photos: list[Photo], executor: Executor) -> None:
        """Fit both heads on whole photos; average the distilled one with its trained weights."""
        distilled_features, imagenet_features = run_on_photos(
            _FeatureExtractor(self), photos, AIY_INPUT_SIZE, executor
        )
        trained_head = self.network.class_head
        refitted_head = copy.deepcopy(trained_head)
        logit_offsets = torch.zeros(1, trained_head.out_features)
        fit_linear_head(self.imagenet_branch.class_head, imagenet_features, photos, logit_offsets)
        fit_linear_head(refitted_head, distilled_features, photos, logit_offsets)
        with torch.no_grad():
            trained_head.weight.lerp_(refitted_head.weight, 0.5)
            trained_head.bias.lerp_(refitted_head.bias, 0.5)


class _FeatureExtractor(nn.Module):
    def __init__(self, ensemble: Ensemble) -> None:
        super().__init__()
        self.network = ensemble.network
        self.imagenet_layers = ensemble.imagenet_branch.feature_layers

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor]:
        stem_map = self.network.stem(pixels)
        return self.network(stem_map).features, self.imagenet_layers(stem_map)
