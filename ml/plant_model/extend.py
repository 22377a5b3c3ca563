"""Build the extended model: the bundled model's classes, then the species of AIY Plants V1."""

import argparse
from pathlib import Path

import numpy as np
import onnx
from numpy.typing import ArrayLike
from onnx import helper, numpy_helper

from plant_model import aiy, aiy_head
from plant_model.model_files import BUNDLED_MODEL_DIRECTORY, read_model_files, write_model_files
from plant_model.onnx_tools import FUNCTION_DOMAIN, create_model

COMBINATION_GRAPH_PATH = Path(__file__).with_name("extend.onnxtxt")

# Weights of the two models' logits for the garden classes.
BUNDLED_WEIGHT = 0.6
AIY_HEAD_WEIGHT = 0.5
# Multiplies AIY's odds for a species outside the garden classes.
NEW_SPECIES_WEIGHT = 0.5


def build_extended_model(tflite_path: Path) -> tuple[onnx.ModelProto, list[str]]:
    bundled_model, plant_classes = read_model_files(BUNDLED_MODEL_DIRECTORY)
    aiy_model = aiy.convert_aiy_model(tflite_path)
    aiy_species = aiy.read_aiy_species(tflite_path)
    added_indices = [index for index, name in enumerate(aiy_species) if name not in plant_classes]

    graph = onnx.parser.parse_graph(COMBINATION_GRAPH_PATH.read_text(encoding="utf-8"))
    index_constants = {
        "added_indices": added_indices,
        "class_group_sizes": [len(plant_classes), 1, 1],
    }
    for name, indices in index_constants.items():
        graph.initializer.append(numpy_helper.from_array(np.array(indices, np.int64), name))
    for name, value in _collect_constants(aiy_species, plant_classes).items():
        graph.initializer.append(numpy_helper.from_array(np.array(value, np.float32), name))
    functions = [_wrap_as_function(bundled_model, "Bundled"), _wrap_as_function(aiy_model, "Aiy")]
    return create_model(graph, functions), plant_classes + [
        aiy_species[index] for index in added_indices
    ]


def _collect_constants(aiy_species: list[str], plant_classes: list[str]) -> dict[str, ArrayLike]:
    head = np.load(aiy_head.AIY_HEAD_PATH)
    membership = aiy_head.build_membership_matrix(aiy_species, plant_classes)
    is_new_species = 1 - membership.sum(axis=1)
    is_new_species[-1] = 0  # AIY's background class
    return {
        "head_weight": head["weight"],
        "head_bias": head["bias"],
        "membership": membership,
        "new_species_weights": NEW_SPECIES_WEIGHT * is_new_species,
        "evidence_weight": aiy_head.EVIDENCE_WEIGHT,
        "evidence_floor": aiy_head.EVIDENCE_FLOOR,
        "evidence_temperature": aiy_head.EVIDENCE_TEMPERATURE,
        "bundled_weight": BUNDLED_WEIGHT,
        "aiy_head_weight": AIY_HEAD_WEIGHT,
    }


def _wrap_as_function(model: onnx.ModelProto, name: str) -> onnx.FunctionProto:
    graph = model.graph
    constants = [
        helper.make_node("Constant", [], [tensor.name], value=tensor)
        for tensor in graph.initializer
    ]
    return helper.make_function(
        FUNCTION_DOMAIN,
        name,
        [value.name for value in graph.input],
        [value.name for value in graph.output],
        [*constants, *graph.node],
        model.opset_import,
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("aiy_model", type=Path, help="AIY Plants V1 .tflite file")
    parser.add_argument("output_directory", type=Path, help="the value for PLANT_MODEL_DIRECTORY")
    arguments = parser.parse_args()
    if arguments.output_directory.resolve() == BUNDLED_MODEL_DIRECTORY.resolve():
        parser.error(
            "output_directory must not be the bundled model's directory, which is an input"
        )
    write_model_files(arguments.output_directory, *build_extended_model(arguments.aiy_model))


if __name__ == "__main__":
    main()
