"""Calibrate a trained network on the validation split, and write the bundled model."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn

from plant_model.aiy_head import AIY_HEAD_PATH
from plant_model.arguments import RunDirectory, create_parser
from plant_model.calibration import PRIOR_WEIGHT, Calibration
from plant_model.dataset import load_dataset
from plant_model.discoloration import DiscolorationHead
from plant_model.distillation import Distillation
from plant_model.ensemble import Ensemble
from plant_model.fitting import compute_log_prior
from plant_model.model_files import (
    BUNDLED_MODEL_DIRECTORY,
    INPUT_NAME,
    INPUT_SIZE,
    OUTPUT_NAMES,
    write_model_files,
)
from plant_model.network import EMBEDDING_NORM, PlantNetwork
from plant_model.onnx_conversion import convert_to_onnx, run_on_photos
from plant_model.onnx_tools import store_weights_as_float16
from plant_model.teacher import Teacher


class BundledModel(nn.Module):
    """Maps uint8 RGB images (N x INPUT_SIZE x INPUT_SIZE x 3) to `OUTPUT_NAMES`."""

    def __init__(
        self, ensemble: Ensemble, discoloration_head: DiscolorationHead, calibration: Calibration
    ) -> None:
        super().__init__()
        self.ensemble = ensemble
        self.discoloration_head = discoloration_head
        self.calibration = calibration

    def forward(self, images: Tensor) -> tuple[Tensor, ...]:
        pixels = images.float().permute(0, 3, 1, 2) / 128 - 1
        class_logits, healthy_logits, stem_map = self.ensemble(pixels)
        class_logits, healthy_logits = self.calibration(class_logits, healthy_logits)
        # The last two classes are the unknown plant and the non-plant.
        probabilities = class_logits.softmax(dim=1)
        return (
            probabilities[:, :-2],
            probabilities[:, -1],
            healthy_logits.sigmoid(),
            self.discoloration_head(stem_map).sigmoid(),
        )


def write_aiy_head(teacher: Teacher, log_prior: Tensor) -> None:
    weight = EMBEDDING_NORM * teacher.class_head.weight
    bias = teacher.class_head.bias + PRIOR_WEIGHT * log_prior
    np.savez(AIY_HEAD_PATH, weight=weight.half().numpy(), bias=bias.numpy())


def main() -> None:
    parser = create_parser(__doc__)
    parser.add_argument("--output-directory", type=Path, default=BUNDLED_MODEL_DIRECTORY)
    arguments = parser.parse_args()
    torch.set_num_threads(1)
    run_directory = RunDirectory(arguments.run_directory)
    dataset = load_dataset(arguments.photos)
    log_prior = compute_log_prior(dataset.get_split("train"))

    trained = Distillation(
        PlantNetwork(dataset.class_count), Teacher(arguments.aiy_model, dataset), log_prior
    )
    trained.load_state_dict(torch.load(run_directory.checkpoint_path)["model"])
    ensemble = Ensemble(trained.network)
    calibration = Calibration(log_prior)
    validation_photos = dataset.get_split("val")
    with ThreadPoolExecutor(arguments.threads) as executor:
        ensemble.fit_class_heads(dataset.get_split("train"), executor)
        class_logits, healthy_logits, _ = run_on_photos(
            ensemble, validation_photos, INPUT_SIZE, executor
        )
    calibration.fit_parameters(class_logits, healthy_logits, validation_photos)

    discoloration_head = DiscolorationHead()
    discoloration_head.load_state_dict(torch.load(run_directory.discoloration_head_path))
    model = BundledModel(ensemble, discoloration_head, calibration)
    example_image = torch.zeros(1, INPUT_SIZE, INPUT_SIZE, 3, dtype=torch.uint8)
    onnx_model = convert_to_onnx(model, {INPUT_NAME: example_image}, OUTPUT_NAMES)
    store_weights_as_float16(onnx_model)
    write_model_files(arguments.output_directory, onnx_model, dataset.plant_classes)
    write_aiy_head(trained.teacher, log_prior)


if __name__ == "__main__":
    main()
