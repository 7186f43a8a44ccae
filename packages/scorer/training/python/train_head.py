"""Fits the head to the experts' labels and to generated errors. trainHead.ts describes the job."""

import torch
from torch import Tensor
from torch.nn import functional

from cross_validation import list_folds
from head_model import LANGUAGE, WORD, Head, HeadEnsemble, get_phoneme_indexes
from job import Job, export_model, load_job, load_table
from optimization import fit_model

BATCH_TAKE_COUNT = 48
LEARNING_RATE = 0.008
# The outputs of the head, and the columns of the tables of targets and weights.
QUALITY, IDENTITY, PRESENCE, ACCURACY, FLUENCY = range(5)
LOSS_WEIGHTS = torch.tensor([2, 1.5, 1, 4, 4])
PRIOR_REMOVAL_SHARE = 0.6


def compute_logits(head: Head, rows: Tensor, takes: list[Tensor]) -> Tensor:
    """Each of takes is a tensor of its row indexes."""
    batch = rows[torch.cat(takes)]
    lengths = torch.tensor([len(take) for take in takes])
    take_starts = (lengths.cumsum(0) - lengths).repeat_interleave(lengths)
    return head(batch, take_starts + batch[:, WORD].long(), take_starts)


def compute_prior_offsets(rows: Tensor, targets: Tensor, weights: Tensor) -> Tensor:
    """Returns what training adds to the logits, so that the head does not have to learn it.

    A rare phoneme such as TH is a generated error more often than it is real. A head that learned
    this prior would mark the phoneme when it is said correctly.
    """
    is_right, weight = targets[:, IDENTITY], weights[:, IDENTITY]

    def compute_log_odds(groups: Tensor) -> Tensor:
        right, wrong = (torch.bincount(groups, weight * part) for part in (is_right, 1 - is_right))
        return ((right + 10) / (wrong + 2)).log()[groups]

    offsets = torch.zeros_like(targets)
    phoneme_odds = compute_log_odds(get_phoneme_indexes(rows))
    offsets[:, IDENTITY] = phoneme_odds - compute_log_odds(rows[:, LANGUAGE].long())
    return PRIOR_REMOVAL_SHARE * offsets


def fit_head(
    rows: Tensor, targets: Tensor, weights: Tensor, takes: list[Tensor], step_count: int
) -> Head:
    head = Head(rows)
    offsets = compute_prior_offsets(rows, targets, weights)

    def compute_loss() -> Tensor:
        batch = [takes[index] for index in torch.randint(len(takes), (BATCH_TAKE_COUNT,)).tolist()]
        indexes = torch.cat(batch)
        logits = compute_logits(head, rows, batch) + offsets[indexes]
        return functional.binary_cross_entropy_with_logits(
            logits, targets[indexes], LOSS_WEIGHTS * weights[indexes]
        )

    fit_model(head, compute_loss, step_count, LEARNING_RATE)
    return head


def train_model(job: Job) -> None:
    rows, targets, weights = (load_table(job[name]) for name in ("rows", "targets", "weights"))
    ensemble = HeadEnsemble()
    validation_logits = torch.zeros_like(targets)
    for training_takes, validation_takes in list_folds(job):
        head = fit_head(rows, targets, weights, training_takes, job["stepCount"])
        ensemble.append(head)
        with torch.no_grad():
            logits = compute_logits(head, rows, validation_takes)
        validation_logits[torch.cat(validation_takes)] = logits
    validation_logits.numpy().tofile(job["validationLogits"]["path"])
    export_model(ensemble, {"rows": rows[: job["takeLengths"][0]]}, ["logits"], job["modelPath"])


if __name__ == "__main__":
    train_model(load_job())
