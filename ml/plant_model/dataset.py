"""The photo manifest and the classes derived from it."""

import csv
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

MIN_TRAINING_PHOTO_COUNT = 5
UNKNOWN_PLANT = "unknown_plant"
NON_PLANT = "non_plant"
REJECTION_CLASSES = [UNKNOWN_PLANT, NON_PLANT]


@dataclass(frozen=True)
class Photo:
    path: Path
    split: str
    scientific_name: str
    class_index: int
    condition: str
    """One of `healthy`, `diseased` and `unknown`."""


@dataclass(frozen=True)
class Dataset:
    photos: list[Photo]
    plant_classes: list[str]
    """Scientific names in output order. `REJECTION_CLASSES` take the indices after them."""

    @property
    def class_count(self) -> int:
        return len(self.plant_classes) + len(REJECTION_CLASSES)

    def get_split(self, split: str) -> list[Photo]:
        return [photo for photo in self.photos if photo.split == split]


def is_within_taxon(scientific_name: str, taxon: str) -> bool:
    return f"{scientific_name} ".startswith(f"{taxon} ")


def load_dataset(photo_directory: Path) -> Dataset:
    """Read `manifest.csv`. A plant with too few training photos becomes `UNKNOWN_PLANT`."""
    with (photo_directory / "manifest.csv").open(encoding="utf-8", newline="") as manifest:
        rows = list(csv.DictReader(manifest))

    photo_counts = Counter(row["scientific_name"] for row in rows if row["split"] == "train")
    plant_classes = sorted(
        name
        for name, photo_count in photo_counts.items()
        if name != NON_PLANT and photo_count >= MIN_TRAINING_PHOTO_COUNT
    )
    class_indices = {name: index for index, name in enumerate(plant_classes + REJECTION_CLASSES)}
    photos = [
        Photo(
            path=photo_directory / row["path"],
            split=row["split"],
            scientific_name=row["scientific_name"],
            class_index=class_indices.get(row["scientific_name"], class_indices[UNKNOWN_PLANT]),
            condition=row["condition"],
        )
        for row in rows
    ]
    return Dataset(photos, plant_classes)
