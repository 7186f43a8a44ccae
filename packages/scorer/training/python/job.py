"""Reads the job that the TypeScript training command wrote, and exports the trained model."""

import json
import sys
import zlib
from pathlib import Path
from typing import Any

import numpy
import torch
from torch import Tensor, nn

Job = dict[str, Any]


def set_seed(name: str) -> None:
    torch.manual_seed(zlib.crc32(name.encode()))


def load_job() -> Job:
    """Parses the JSON file named by the first argument, and makes the run repeatable."""
    job = json.loads(Path(sys.argv[1]).read_text())
    # The models are too small to gain much from a second thread.
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.use_deterministic_algorithms(True)
    torch.utils.deterministic.fill_uninitialized_memory = False
    set_seed(job["name"])
    return job


def load_table(table: Job) -> Tensor:
    """Maps a file of float32 rows into memory."""
    values = numpy.memmap(table["path"], numpy.float32, mode="c")
    return torch.from_numpy(values).reshape(-1, table["columnCount"])


def export_model(
    model: nn.Module, inputs: dict[str, Tensor], output_names: list[str], model_path: str
) -> None:
    """Writes an ONNX file in which the first axis of every input and output has any length."""
    torch.onnx.export(
        model.eval(),
        tuple(inputs.values()),
        model_path,
        input_names=list(inputs),
        output_names=output_names,
        dynamic_axes={name: {0: f"{name}Length"} for name in [*inputs, *output_names]},
        dynamo=False,
    )
