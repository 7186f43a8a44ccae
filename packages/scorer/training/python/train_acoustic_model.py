"""Trains the acoustic model on frame labels. trainAcousticModel.ts describes the job."""

from math import log

import torch
from torch import Tensor
from torch.nn import functional

from acoustic_model import GENERAL_RATING_COUNT, AcousticModel, InferenceModel
from augmentation import augment_chunks, sample_flags, sample_uniform
from job import Job, export_model, load_job, load_table, set_seed
from optimization import fit_model

CHUNK_FRAME_COUNT = 120
STATES_PER_PHONEME = 3
MIN_STRETCH = 0.8
MUTED_PROBABILITY = 0.03
# The columns of a label table, as in frameLabels.ts.
FEATURE_ROW, STATE, STATE_WEIGHT, IS_VOWEL_CENTRE, IS_RATED, QUALITY, ACCURACY, FLUENCY = range(8)


class Source:
    """One set of recordings, of which every batch has chunk_count chunks."""

    def __init__(self, description: Job) -> None:
        self.features = load_table(description["features"])
        self.labels = load_table(description["labels"])
        self.chunk_count: int = description["chunkCount"]
        self.max_stretch: float = description["maxStretch"]
        self.output_indexes = torch.arange(*description["outputRange"])

    def sample_chunks(self, is_held: Tensor) -> tuple[Tensor, Tensor]:
        """Returns features and labels at a random tempo, with long vowels where is_held is true."""
        window = torch.arange(2 * CHUNK_FRAME_COUNT)
        starts = torch.randint(len(self.labels) - len(window), (self.chunk_count, 1))
        hold = is_held * sample_uniform(1, 10, self.chunk_count)
        stretch = sample_uniform(log(MIN_STRETCH), log(self.max_stretch), self.chunk_count).exp()
        durations = stretch[:, 0] * (1 + hold[:, 0] * self.labels[starts + window, IS_VOWEL_CENTRE])
        times = (torch.arange(CHUNK_FRAME_COUNT) + 0.5).repeat(self.chunk_count, 1)
        labels = self.labels[starts + torch.searchsorted(durations.cumsum(1), times)]
        return self.features[labels[..., FEATURE_ROW].long()], labels


def sample_batch(job: Job, sources: list[Source], music: Tensor) -> tuple[Tensor, Tensor]:
    """Returns augmented log-mel chunks and their labels, in the order of sources."""
    chunk_counts = [source.chunk_count for source in sources]
    is_held = sample_flags(job["heldVowelProbability"], sum(chunk_counts))
    is_sung = is_held & sample_flags(job["noteProbability"], len(is_held))
    is_muted = sample_flags(MUTED_PROBABILITY, len(is_held))
    chunks = map(Source.sample_chunks, sources, is_held.split(chunk_counts))
    log_mel, labels = map(torch.cat, zip(*chunks, strict=True))
    music_chunks = music[torch.randint(len(music), (len(labels),))]
    labels[..., IS_RATED] *= ~is_held[:, 0]
    silence_label = functional.one_hot(torch.tensor(STATE_WEIGHT), labels.shape[2])
    return (
        augment_chunks(log_mel, music_chunks, is_muted, is_sung),
        torch.where(is_muted, silence_label, labels),
    )


def compute_state_loss(logits: Tensor, labels: Tensor) -> Tensor:
    states = labels[..., STATE].long().flatten()
    losses = functional.cross_entropy(logits.flatten(0, 1), states, reduction="none")
    return (losses * labels[..., STATE_WEIGHT].flatten()).sum()


def compute_rating_loss(ratings: Tensor, labels: Tensor) -> Tensor:
    is_rated = labels[..., IS_RATED] > 0
    ratings, labels = ratings[is_rated], labels[is_rated]
    phonemes = (labels[:, STATE, None].long() - 1) // STATES_PER_PHONEME
    phoneme_quality = ratings[:, :1] + ratings.gather(1, GENERAL_RATING_COUNT + phonemes)
    return functional.binary_cross_entropy_with_logits(
        torch.cat([ratings[:, :GENERAL_RATING_COUNT], phoneme_quality], 1),
        labels[:, [QUALITY, ACCURACY, FLUENCY, QUALITY]],
        reduction="sum",
    )


def estimate_log_priors(job: Job, sources: list[Source]) -> Tensor:
    counts = torch.zeros(job["stateCount"])
    totals = torch.full_like(counts, 1e-9)
    for source in sources:
        states, weights = source.labels[:, STATE].long(), source.labels[:, STATE_WEIGHT]
        state_weights = torch.bincount(states, weights, len(source.output_indexes))
        counts[source.output_indexes] += source.chunk_count * state_weights / state_weights.sum()
        totals[source.output_indexes] += source.chunk_count
    return (counts / totals).clamp(2e-4, job["maxPrior"]).log()


def train_model(job: Job) -> None:
    sources = [Source(description) for description in job["sources"]]
    chunk_counts = [source.chunk_count for source in sources]
    music = load_table(job["music"]).unfold(0, CHUNK_FRAME_COUNT, 1).transpose(1, 2)
    model = AcousticModel(job["dilations"], job["stateCount"]).to(memory_format=torch.channels_last)
    if job["initialCheckpointPath"]:
        model.load_state_dict(torch.load(job["initialCheckpointPath"]))

    def compute_loss() -> Tensor:
        log_mel, labels = sample_batch(job, sources, music)
        hidden = model.encode_frames(log_mel)
        loss = torch.zeros(())
        parts = zip(sources, hidden.split(chunk_counts), labels.split(chunk_counts), strict=True)
        for source, source_hidden, source_labels in parts:
            logits = model.compute_state_logits(source_hidden, source.output_indexes)
            loss = loss + compute_state_loss(logits, source_labels)
        if job["ratingWeight"] > 0:
            ratings = model.compute_ratings(hidden)
            loss = loss + job["ratingWeight"] * compute_rating_loss(ratings, labels)
        return loss / (len(labels) * CHUNK_FRAME_COUNT)

    set_seed(f"{job['name']} batches")
    fit_model(model, compute_loss, job["stepCount"], job["learningRate"])
    torch.save(model.state_dict(), job["checkpointPath"])
    export_model(
        InferenceModel(model, job["priorScale"] * estimate_log_priors(job, sources)),
        {"logMel": music[0], "outputIndexes": sources[0].output_indexes.int()},
        ["stateScores", "ratings"],
        job["modelPath"],
    )


if __name__ == "__main__":
    train_model(load_job())
