"""The contents of a model directory, which is the contract with the server."""

from pathlib import Path

import onnx

BUNDLED_MODEL_DIRECTORY = Path(__file__).parents[2] / "server" / "models"
MODEL_FILENAME = "plant-model.onnx"
LABELS_FILENAME = "labels.txt"

INPUT_NAME = "image"
INPUT_SIZE = 256
OUTPUT_NAMES = ["confidences", "non_plant_probability", "healthy_probability", "discoloration_map"]


def read_model_files(directory: Path) -> tuple[onnx.ModelProto, list[str]]:
    labels = (directory / LABELS_FILENAME).read_text(encoding="utf-8").splitlines()
    return onnx.load(directory / MODEL_FILENAME), labels


def write_model_files(directory: Path, model: onnx.ModelProto, labels: list[str]) -> None:
    onnx.checker.check_model(model)
    directory.mkdir(parents=True, exist_ok=True)
    onnx.save(model, directory / MODEL_FILENAME)
    (directory / LABELS_FILENAME).write_text("\n".join(labels) + "\n", encoding="utf-8")
