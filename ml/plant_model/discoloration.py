"""The head that tells yellow and brown leaves from soil, bark, flowers and fruit."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from plant_model.network import PlantNetwork

FEATURE_CHANNEL_COUNT = 48 + 120
HIDDEN_CHANNEL_COUNT = 96


class DiscolorationHead(nn.Module):
    """Maps the stem's output to one logit a 16 px cell: are its yellow and brown pixels leaves?

    It has its own ImageNet blocks, so that it is independent of how the plant network is trained.
    """

    def __init__(self) -> None:
        super().__init__()
        self.blocks = PlantNetwork(class_count=1).middle_blocks.requires_grad_(False)
        self.classifier = nn.Sequential(
            nn.BatchNorm2d(FEATURE_CHANNEL_COUNT),
            nn.Dropout2d(0.1),
            nn.Conv2d(FEATURE_CHANNEL_COUNT, HIDDEN_CHANNEL_COUNT, 1),
            nn.ReLU(),
            _ContextBlock(),
            _ContextBlock(),
            nn.Conv2d(HIDDEN_CHANNEL_COUNT, 1, 1),
        )

    def extract_features(self, stem_map: Tensor) -> Tensor:
        return torch.cat([functional.avg_pool2d(stem_map, 2), self.blocks(stem_map)], dim=1)

    def forward(self, stem_map: Tensor) -> Tensor:
        logits: Tensor = self.classifier(self.extract_features(stem_map))
        return logits


class _ContextBlock(nn.Module):
    """Gives each cell the image's mean: dry leaves under a green plant are litter, not illness."""

    def __init__(self) -> None:
        super().__init__()
        self.cell_layer = nn.Conv2d(HIDDEN_CHANNEL_COUNT, HIDDEN_CHANNEL_COUNT, 1)
        self.image_layer = nn.Conv2d(HIDDEN_CHANNEL_COUNT, HIDDEN_CHANNEL_COUNT, 1)

    def forward(self, features: Tensor) -> Tensor:
        context = self.image_layer(features.mean(dim=(2, 3), keepdim=True))
        return features + functional.relu(self.cell_layer(features) + context)
