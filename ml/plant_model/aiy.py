"""Converts Google's published AIY Plants V1 file (quantised TFLite) to a float ONNX model."""

import hashlib
import zipfile
from pathlib import Path

import numpy as np
import onnx
import tflite
from numpy.typing import NDArray
from onnx import TensorProto, helper, numpy_helper

from plant_model.onnx_tools import create_model

AIY_SHA256 = "9ff2cc02d066fc266045ce299f04fb76907d9313d576881b61c255aa19433521"
AIY_INPUT_SIZE = 224

# Output name -> index of the TFLite operator that produces it, and its shape for one image.
OUTPUTS = {
    "middle_map": (46, [96, 14, 14]),
    "bottleneck_map": (60, [320, 7, 7]),
    "feature_map": (61, [1280, 7, 7]),
    "features": (62, [1280]),
    "logits": (63, [2102]),
}
CLASSIFIER_OPERATOR_INDEX = 63


def convert_aiy_model(tflite_path: Path) -> onnx.ModelProto:
    """Return a model from `pixels` (N x 3 x 224 x 224, RGB in -1..1) to `OUTPUTS`."""
    model = _read_model(tflite_path)
    graph = model.Subgraphs(0)
    names = [f"tensor_{index}" for index in range(graph.TensorsLength())]
    names[graph.Inputs(0)] = "pixels"
    for name, (operator_index, _) in OUTPUTS.items():
        names[graph.Operators(operator_index).Outputs(0)] = name

    nodes = []
    constants = {"zero": np.array(0, np.float32), "six": np.array(6, np.float32)}
    for operator in map(graph.Operators, range(CLASSIFIER_OPERATOR_INDEX + 1)):
        opcode = model.OperatorCodes(operator.OpcodeIndex()).BuiltinCode()
        inputs = [names[index] for index in operator.InputsAsNumpy()]
        output = names[operator.Outputs(0)]
        if opcode == tflite.BuiltinOperator.ADD:
            nodes.append(helper.make_node("Add", inputs, [output]))
        elif opcode == tflite.BuiltinOperator.AVERAGE_POOL_2D:
            nodes.append(helper.make_node("GlobalAveragePool", inputs, ["pooled"]))
            nodes.append(helper.make_node("Flatten", ["pooled"], [output]))
        elif opcode == tflite.BuiltinOperator.FULLY_CONNECTED:
            constants[inputs[1]], constants[inputs[2]] = _read_parameters(model, operator)
            nodes.append(helper.make_node("Gemm", inputs, [output], transB=1))
        else:
            is_depthwise = opcode == tflite.BuiltinOperator.DEPTHWISE_CONV_2D
            weight, bias = _read_parameters(model, operator)
            weight = weight.transpose((3, 0, 1, 2) if is_depthwise else (0, 3, 1, 2))
            constants[inputs[1]], constants[inputs[2]] = weight, bias
            group_count = len(weight) if is_depthwise else 1
            nodes += _convert_convolution(graph, operator, inputs, output, group_count)

    onnx_graph = helper.make_graph(
        nodes,
        "aiy_plants_v1",
        [_describe_batch("pixels", [3, AIY_INPUT_SIZE, AIY_INPUT_SIZE])],
        [_describe_batch(name, shape) for name, (_, shape) in OUTPUTS.items()],
        [numpy_helper.from_array(value, name) for name, value in constants.items()],
    )
    return create_model(onnx_graph)


def read_aiy_classifier(tflite_path: Path) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Return the weight and bias that map `features` to `logits`."""
    model = _read_model(tflite_path)
    return _read_parameters(model, model.Subgraphs(0).Operators(CLASSIFIER_OPERATOR_INDEX))


def read_aiy_species(tflite_path: Path) -> list[str]:
    """Return the scientific name of each of `logits` except the last, which is background."""
    with zipfile.ZipFile(tflite_path) as metadata:
        return metadata.read("probability-labels-en.txt").decode().splitlines()[:-1]


def _read_model(tflite_path: Path) -> tflite.Model:
    content = tflite_path.read_bytes()
    digest = hashlib.sha256(content).hexdigest()
    if digest != AIY_SHA256:
        raise ValueError(f"{tflite_path} must have SHA-256 {AIY_SHA256}, received {digest}")
    return tflite.Model.GetRootAs(content)


def _read_parameters(
    model: tflite.Model, operator: tflite.Operator
) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    return _dequantize_tensor(model, operator.Inputs(1)), _dequantize_tensor(
        model, operator.Inputs(2)
    )


def _dequantize_tensor(model: tflite.Model, tensor_index: int) -> NDArray[np.float32]:
    tensor = model.Subgraphs(0).Tensors(tensor_index)
    integer_type = np.int32 if tensor.Type() == tflite.TensorType.INT32 else np.uint8
    integers = model.Buffers(tensor.Buffer()).DataAsNumpy().view(integer_type)
    quantization = tensor.Quantization()
    values = (integers.astype(np.float64) - quantization.ZeroPoint(0)) * quantization.Scale(0)
    return np.asarray(values.reshape(tensor.ShapeAsNumpy()), np.float32)


def _convert_convolution(
    graph: tflite.SubGraph,
    operator: tflite.Operator,
    inputs: list[str],
    output: str,
    group_count: int,
) -> list[onnx.NodeProto]:
    options = tflite.DepthwiseConv2DOptions() if group_count > 1 else tflite.Conv2DOptions()
    options.Init(operator.BuiltinOptions().Bytes, operator.BuiltinOptions().Pos)
    # The file has no activation operators: ReLU6 is an output quantised to the range 0..6.
    has_relu6 = graph.Tensors(operator.Outputs(0)).Quantization().ZeroPoint(0) == 0
    linear_output = f"{output}_linear" if has_relu6 else output
    strides = [options.StrideH(), options.StrideW()]
    convolution = helper.make_node(
        "Conv", inputs, [linear_output], auto_pad="SAME_UPPER", group=group_count, strides=strides
    )
    if not has_relu6:
        return [convolution]
    return [convolution, helper.make_node("Clip", [linear_output, "zero", "six"], [output])]


def _describe_batch(name: str, shape: list[int]) -> onnx.ValueInfoProto:
    return helper.make_tensor_value_info(name, TensorProto.FLOAT, ["batch", *shape])
