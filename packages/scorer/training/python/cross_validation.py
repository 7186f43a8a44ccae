"""Splits the takes of a job so that each model of an ensemble leaves out other speakers."""

from typing import NamedTuple

import torch
from torch import Tensor

from job import Job


class Fold(NamedTuple):
    """Each take is a tensor of its row indexes."""

    training_takes: list[Tensor]
    validation_takes: list[Tensor]


def list_folds(job: Job) -> list[Fold]:
    takes = torch.arange(sum(job["takeLengths"])).split(job["takeLengths"])
    assignments = list(zip(takes, job["takeFolds"], strict=True))
    return [
        Fold(
            [take for take, fold in assignments if fold != index],
            [take for take, fold in assignments if fold == index],
        )
        for index in range(job["modelCount"])
    ]
