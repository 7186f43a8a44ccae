"""Trains the acoustic model on frame labels. trainAcousticModel.ts describes the job."""

import torch
from torch import Tensor
from torch.nn import functional

from acoustic_model import AcousticModel, InferenceModel
from augmentation import augment_chunks, sample_flags, sample_uniform
from job import Job, export_model, load_job, load_table
from optimization import fit_model

CHUNK_FRAME_COUNT = 120
MUTED_PROBABILITY = 0.03
# The columns of a label table, as in frameLabels.ts.
FEATURE_ROW, STATE, STATE_WEIGHT, IS_VOWEL_CENTRE, IS_RATED, QUALITY, ACCURACY, FLUENCY = range(8)


def sample_chunks(labels: Tensor, is_held: Tensor) -> Tensor:
    """Cuts a chunk at a random tempo for each of is_held, with long vowels where it is true."""
    chunk_count = len(is_held)
    window = torch.arange(2 * CHUNK_FRAME_COUNT)
    starts = torch.randint(len(labels) - len(window), (chunk_count, 1))
    hold = is_held * sample_uniform(1, 10, chunk_count)
    stretch = sample_uniform(-0.25, 0.22, chunk_count).exp()
    durations = stretch[:, 0] * (1 + hold[:, 0] * labels[starts + window, IS_VOWEL_CENTRE])
    times = (torch.arange(CHUNK_FRAME_COUNT) + 0.5).repeat(chunk_count, 1)
    return labels[starts + torch.searchsorted(durations.cumsum(1), times)]


def compute_state_loss(logits: Tensor, labels: Tensor) -> Tensor:
    states = labels[..., STATE].long().flatten()
    losses = functional.cross_entropy(logits.flatten(0, 1), states, reduction="none")
    return (losses * labels[..., STATE_WEIGHT].flatten()).sum()


def compute_rating_loss(ratings: Tensor, labels: Tensor) -> Tensor:
    losses = functional.binary_cross_entropy_with_logits(
        ratings, labels[..., [QUALITY, ACCURACY, FLUENCY]], reduction="none"
    )
    return 3 * (losses.sum(2) * labels[..., IS_RATED]).sum()


def estimate_log_priors(job: Job, tables: list[Tensor]) -> Tensor:
    counts = torch.zeros(job["stateCount"])
    totals = torch.full_like(counts, 1e-9)
    for source, labels in zip(job["sources"], tables, strict=True):
        start, end = source["outputRange"]
        weights = torch.bincount(labels[:, STATE].long(), labels[:, STATE_WEIGHT], end - start)
        counts[start:end] += source["chunkCount"] * weights / weights.sum()
        totals[start:end] += source["chunkCount"]
    return (counts / totals).clamp(2e-4, job["maxPrior"]).log()


def train_model(job: Job) -> None:
    speech = load_table(job["features"]["speech"])
    music = load_table(job["features"]["music"]).unfold(0, CHUNK_FRAME_COUNT, 1).transpose(1, 2)
    tables = [load_table(source["labels"]) for source in job["sources"]]
    chunk_counts = [source["chunkCount"] for source in job["sources"]]
    outputs = [torch.arange(*source["outputRange"]) for source in job["sources"]]
    model = AcousticModel(job["dilations"], job["stateCount"]).to(memory_format=torch.channels_last)
    if job["initialCheckpointPath"]:
        model.load_state_dict(torch.load(job["initialCheckpointPath"]))

    def compute_loss() -> Tensor:
        is_held = sample_flags(job["heldVowelProbability"], sum(chunk_counts))
        is_sung = is_held & sample_flags(job["noteProbability"], len(is_held))
        labels = torch.cat(list(map(sample_chunks, tables, is_held.split(chunk_counts))))
        is_muted = sample_flags(MUTED_PROBABILITY, len(labels))
        music_chunks = music[torch.randint(len(music), (len(labels),))]
        log_mel = augment_chunks(
            speech[labels[..., FEATURE_ROW].long()], music_chunks, is_muted, is_sung
        )
        silence_label = functional.one_hot(torch.tensor(STATE_WEIGHT), labels.shape[2])
        labels = torch.where(is_muted, silence_label, labels)

        hidden = model.encode_frames(log_mel)
        loss = compute_rating_loss(model.compute_ratings(hidden), labels)
        parts = zip(hidden.split(chunk_counts), labels.split(chunk_counts), outputs, strict=True)
        for source_hidden, source_labels, output_indexes in parts:
            logits = model.compute_state_logits(source_hidden, output_indexes)
            loss = loss + compute_state_loss(logits, source_labels)
        return loss / (len(labels) * CHUNK_FRAME_COUNT)

    fit_model(model, compute_loss, job["stepCount"], job["learningRate"])
    torch.save(model.state_dict(), job["checkpointPath"])
    export_model(
        InferenceModel(model, job["priorScale"] * estimate_log_priors(job, tables)),
        {"logMel": speech[:CHUNK_FRAME_COUNT], "outputIndexes": outputs[0].int()},
        ["stateScores", "ratings"],
        job["modelPath"],
    )


if __name__ == "__main__":
    train_model(load_job())
