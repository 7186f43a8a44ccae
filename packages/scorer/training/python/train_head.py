"""Fits the head to the experts' labels and to generated errors. trainHead.ts describes the job."""

import torch
from torch import Tensor
from torch.nn import functional

from head_model import WORD, Head, HeadEnsemble
from job import Job, export_model, load_job, load_table
from optimization import fit_model

BATCH_TAKE_COUNT = 48
LEARNING_RATE = 0.008
# The outputs of the head, and the columns of the tables of targets and weights.
QUALITY, IDENTITY, PRESENCE, ACCURACY, FLUENCY = range(5)
LOSS_WEIGHTS = torch.tensor([2, 1, 0.5, 4, 4])


def fit_head(
    rows: Tensor, targets: Tensor, weights: Tensor, take_rows: list[Tensor], step_count: int
) -> Head:
    """take_rows lists the row indexes of each training take."""
    head = Head(rows)

    def compute_loss() -> Tensor:
        batch = [take_rows[index] for index in torch.randint(len(take_rows), (BATCH_TAKE_COUNT,))]
        indexes = torch.cat(batch)
        lengths = torch.tensor([len(take) for take in batch])
        takes = (lengths.cumsum(0) - lengths).repeat_interleave(lengths)
        logits = head(rows[indexes], takes + rows[indexes, WORD].long(), takes)
        return functional.binary_cross_entropy_with_logits(
            logits, targets[indexes], LOSS_WEIGHTS * weights[indexes]
        )

    fit_model(head, compute_loss, step_count, LEARNING_RATE)
    return head


def train_model(job: Job) -> None:
    rows, targets, weights = (load_table(job[name]) for name in ("rows", "targets", "weights"))
    take_rows = list(torch.arange(len(rows)).split(job["takeLengths"]))
    heads = [
        fit_head(rows, targets, weights, take_rows, job["stepCount"])
        for _ in range(job["modelCount"])
    ]
    export_model(HeadEnsemble(heads), {"rows": rows[take_rows[0]]}, ["logits"], job["modelPath"])


if __name__ == "__main__":
    train_model(load_job())
