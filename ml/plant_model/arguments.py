"""Command-line arguments that the training and export commands share."""

import argparse
import os
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class RunDirectory:
    """The intermediate files of one training run."""

    path: Path

    @property
    def discoloration_head_path(self) -> Path:
        return self.path / "discoloration-head.pt"

    @property
    def checkpoint_path(self) -> Path:
        return self.path / "checkpoint.pt"


def create_parser(description: str | None) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("--photos", type=Path, required=True, help="directory with manifest.csv")
    parser.add_argument("--aiy-model", type=Path, required=True, help="AIY Plants V1 .tflite file")
    parser.add_argument("--run-directory", type=Path, required=True, help="holds the checkpoint")
    parser.add_argument("--threads", type=int, default=os.cpu_count())
    return parser
