"""Converts a PyTorch module to ONNX, for export and for faster inference."""

import io
from concurrent.futures import Executor

import onnx
import torch
from torch import Tensor, nn

from plant_model.dataset import Photo
from plant_model.images import load_images, normalize_images
from plant_model.onnx_tools import OPSET_VERSION, create_session


def convert_to_onnx(
    module: nn.Module, example_inputs: dict[str, Tensor], output_names: list[str] | None = None
) -> onnx.ModelProto:
    """Trace `module` in evaluation mode. The first dimension of each input is dynamic."""
    buffer = io.BytesIO()
    torch.onnx.export(
        module,
        tuple(example_inputs.values()),
        buffer,
        input_names=list(example_inputs),
        output_names=output_names,
        dynamic_axes={name: {0: "batch"} for name in example_inputs},
        opset_version=OPSET_VERSION,
        dynamo=False,
    )
    return onnx.load_from_string(buffer.getvalue())


def run_on_photos(
    module: nn.Module, photos: list[Photo], size: int, executor: Executor
) -> list[Tensor]:
    """Return each output of `module` for the normalised photos."""
    session = create_session(convert_to_onnx(module, {"pixels": torch.zeros(1, 3, size, size)}))

    def run_on_photo(photo: Photo) -> list[Tensor]:
        outputs = session.run(None, {"pixels": normalize_images(load_images([photo], size))})
        return [torch.tensor(output) for output in outputs]

    return [torch.cat(rows) for rows in zip(*executor.map(run_on_photo, photos), strict=True)]
