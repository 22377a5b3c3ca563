"""Converts a PyTorch module to ONNX."""

import io

import onnx
import torch
from torch import Tensor, nn

from plant_model.onnx_tools import OPSET_VERSION


def convert_to_onnx(
    module: nn.Module, example_inputs: dict[str, Tensor], output_names: list[str]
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
