"""The project's own linear head, which maps AIY's outputs to the garden classes."""

from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from plant_model.dataset import REJECTION_CLASSES, is_within_taxon

# Arrays `weight` and `bias`, for the L2-normalised square roots of AIY's `features`.
AIY_HEAD_PATH = Path(__file__).with_name("aiy_head.npz")

# A class's logit gains EVIDENCE_WEIGHT * log(EVIDENCE_FLOOR + probability of its AIY species).
EVIDENCE_WEIGHT = 0.3
EVIDENCE_FLOOR = 1e-4
EVIDENCE_TEMPERATURE = 1.5


def build_membership_matrix(
    aiy_species: list[str], plant_classes: list[str]
) -> NDArray[np.float32]:
    """Return a matrix with 1 where an AIY output (row) belongs to a garden class (column)."""
    matrix = np.array(
        [[is_within_taxon(species, name) for name in plant_classes] for species in aiy_species],
        np.float32,
    )
    return np.pad(matrix, ((0, 1), (0, len(REJECTION_CLASSES))))
