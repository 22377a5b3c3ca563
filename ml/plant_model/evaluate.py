"""Print a model's accuracy on one split. The server's sample tests give the published figures."""

import argparse
import os
from collections import Counter, defaultdict
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from statistics import mean
from typing import NamedTuple

from plant_model.dataset import (
    MIN_TRAINING_PHOTO_COUNT,
    NON_PLANT,
    Dataset,
    Photo,
    is_within_taxon,
    load_dataset,
)
from plant_model.images import load_images
from plant_model.model_files import (
    BUNDLED_MODEL_DIRECTORY,
    INPUT_NAME,
    INPUT_SIZE,
    read_model_files,
)
from plant_model.onnx_tools import create_session

CONFIDENCE_BINS = [0, 0.2, 0.4, 0.7, 0.9]
PHOTO_COUNT_BINS = [MIN_TRAINING_PHOTO_COUNT, 15, 50]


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


def group_results(results: list[Result], dataset: Dataset) -> dict[str, list[Result]]:
    photo_counts = Counter(photo.scientific_name for photo in dataset.get_split("train"))
    groups = defaultdict(list)
    for result in results:
        name = result.photo.scientific_name
        confidence_bin = max(edge for edge in CONFIDENCE_BINS if edge <= result.top_confidence)
        groups[f"confidence from {confidence_bin:4.0%}"].append(result)
        if name in dataset.plant_classes:
            count_bin = max(edge for edge in PHOTO_COUNT_BINS if edge <= photo_counts[name])
            groups["garden classes"].append(result)
            groups[f"garden classes from {count_bin:2} photos"].append(result)
        else:
            groups["non-plants" if name == NON_PLANT else "other plants"].append(result)
    return groups


def format_row(group_name: str, results: list[Result]) -> str:
    fractions = [
        mean(result.is_correct(1) for result in results),
        mean(result.is_correct(3) for result in results),
        mean(result.top_confidence >= 0.2 for result in results),
        mean(result.top_confidence >= 0.7 for result in results),
    ]
    return f"{group_name:<30}{len(results):>8}" + "".join(f"{value:>8.1%}" for value in fractions)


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
    print(f"{'':<30}  photos   top-1   top-3  >= 20%  >= 70%")
    for group_name, group in sorted(group_results(results, dataset).items()):
        print(format_row(group_name, group))


if __name__ == "__main__":
    main()
