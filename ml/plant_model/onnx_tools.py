"""ONNX helpers that do not need PyTorch."""

from collections.abc import Sequence

import onnx
import onnxruntime

OPSET_VERSION = 18
IR_VERSION = 10
FUNCTION_DOMAIN = "local"


def create_model(
    graph: onnx.GraphProto, functions: Sequence[onnx.FunctionProto] = ()
) -> onnx.ModelProto:
    opsets = [
        onnx.helper.make_opsetid("", OPSET_VERSION),
        onnx.helper.make_opsetid(FUNCTION_DOMAIN, 1),
    ]
    return onnx.helper.make_model(
        graph, ir_version=IR_VERSION, opset_imports=opsets, functions=functions
    )


def create_session(model: onnx.ModelProto) -> onnxruntime.InferenceSession:
    """Create a single-threaded session; callers run one batch on each thread of a pool."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(model.SerializeToString(), options)


def store_weights_as_float16(model: onnx.ModelProto) -> None:
    """Halve the file size. ONNX Runtime folds the casts at load time and computes in float32."""
    for initializer in model.graph.initializer:
        if initializer.data_type == onnx.TensorProto.FLOAT and len(initializer.dims) > 1:
            name = initializer.name
            values = onnx.numpy_helper.to_array(initializer).astype("float16")
            initializer.CopyFrom(onnx.numpy_helper.from_array(values, f"{name}_float16"))
            cast = onnx.helper.make_node(
                "Cast", [initializer.name], [name], to=onnx.TensorProto.FLOAT
            )
            model.graph.node.insert(0, cast)
