"""Print a model's accuracy on one split. The server's sample tests give the published figures."""

import argparse
import os
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from statistics import mean
from typing import NamedTuple

from plant_model.dataset import NON_PLANT, Photo, is_within_taxon, load_dataset
from plant_model.images import load_images
from plant_model.model_files import (
    BUNDLED_MODEL_DIRECTORY,
    INPUT_NAME,
    INPUT_SIZE,
    read_model_files,
)
from plant_model.onnx_tools import create_session


class Result(NamedTuple):
    photo: Photo
    top_labels: list[str]
    top_confidence: float

    def is_correct(self, rank_count: int) -> bool:
        """A species counts as correct for a photo that is labelled with its genus."""
        return any(
            is_within_taxon(label, self.photo.scientific_name)
            for label in self.top_labels[:rank_count]
        )


def classify_photos(model_directory: Path, photos: list[Photo], thread_count: int) -> list[Result]:
    model, labels = read_model_files(model_directory)
    session = create_session(model)

    def classify_photo(photo: Photo) -> Result:
        [[confidences]] = session.run(
            ["confidences"], {INPUT_NAME: load_images([photo], INPUT_SIZE)}
        )
        top_labels = [labels[index] for index in (-confidences).argsort()[:3]]
        return Result(photo, top_labels, float(confidences.max()))

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(classify_photo, photos))


def get_group_name(photo: Photo, plant_classes: list[str]) -> str:
    if photo.scientific_name == NON_PLANT:
        return "non-plants"
    return "garden classes" if photo.scientific_name in plant_classes else "other plants"


def format_row(group_name: str, results: list[Result]) -> str:
    fractions = [
        mean(result.is_correct(1) for result in results),
        mean(result.is_correct(3) for result in results),
        mean(result.top_confidence >= 0.2 for result in results),
        mean(result.top_confidence >= 0.7 for result in results),
    ]
    return f"{group_name:<16}{len(results):>8}" + "".join(f"{value:>8.1%}" for value in fractions)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--photos", type=Path, required=True, help="directory with manifest.csv")
    parser.add_argument("--model-directory", type=Path, default=BUNDLED_MODEL_DIRECTORY)
    parser.add_argument("--split", choices=["val", "test"], default="val")
    parser.add_argument("--threads", type=int, default=os.cpu_count())
    arguments = parser.parse_args()

    dataset = load_dataset(arguments.photos)
    results = classify_photos(
        arguments.model_directory, dataset.get_split(arguments.split), arguments.threads
    )
    groups: dict[str, list[Result]] = {}
    for result in results:
        groups.setdefault(get_group_name(result.photo, dataset.plant_classes), []).append(result)
    print(f"{'':<16}  photos   top-1   top-3  >= 20%  >= 70%")
    for group_name, group_results in sorted(groups.items()):
        print(format_row(group_name, group_results))


if __name__ == "__main__":
    main()
