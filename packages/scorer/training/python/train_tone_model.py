"""Trains the Mandarin tone classifier. trainToneModel.ts describes the job.

A row is one syllable: the pauses before and after it and two log durations, then for each of
POINT_COUNT points in time its pitch in semitones, clarity, level in dB and lowest mel bands.
"""

import torch
from torch import Tensor, nn

from cross_validation import Fold, list_folds
from job import Job, export_model, load_job, load_table
from optimization import fit_model

PAUSE_BEFORE, PAUSE_AFTER = range(2)
DURATIONS = slice(2, 4)
SCALAR_COUNT = 4
POINT_COUNT = 20
PITCH, CLARITY, LEVEL = range(3)
BANDS = slice(3, None)
BAND_COUNT = 20
TONE_COUNT = 5
WIDTH = 96
BATCH_SYLLABLE_COUNT = 192
# Short excerpts teach the model single words, where the speaker's pitch range is unknown.
EXCERPT_LENGTHS = [1, 2, 2, 3, 4, 6, 8, 8, 10, 10, 12, 12]
MAX_WORD_LENGTH = 4
REPORTED_THRESHOLDS = [0.02, 0.03, 0.04, 0.05, 0.07]


def split_rows(rows: Tensor) -> tuple[Tensor, Tensor]:
    """Returns the scalars, and the points as (syllables, POINT_COUNT, columns)."""
    points = rows[:, SCALAR_COUNT:].reshape(-1, POINT_COUNT, BANDS.start + BAND_COUNT)
    return rows[:, :SCALAR_COUNT], points


class ToneModel(nn.Module):
    """Encodes each syllable's contour, then reads the sequence in both directions."""

    def __init__(self) -> None:
        super().__init__()
        self.spectrum = nn.Linear(BAND_COUNT, 6)
        self.contour = nn.Sequential(
            nn.Conv1d(10, 32, 3, padding=1),
            nn.SiLU(),
            nn.Conv1d(32, 32, 4, stride=2, padding=1),
            nn.SiLU(),
            nn.Flatten(),
            nn.Dropout(0.15),
        )
        self.syllable = nn.Sequential(
            nn.Linear(16 * POINT_COUNT + SCALAR_COUNT, WIDTH), nn.LayerNorm(WIDTH), nn.SiLU()
        )
        self.sequence = nn.GRU(WIDTH, WIDTH // 2, batch_first=True, bidirectional=True)
        self.output = nn.Sequential(
            nn.Dropout(0.15), nn.Linear(2 * WIDTH, WIDTH), nn.SiLU(), nn.Linear(WIDTH, TONE_COUNT)
        )

    def forward(self, rows: Tensor, excerpt_count: int) -> Tensor:
        scalars, points = split_rows(rows)
        pitch = points[..., PITCH]
        shape = pitch - pitch[:, POINT_COUNT // 4 : -2].mean(1, keepdim=True)
        curves = [
            2 * (pitch / 6).tanh(),
            2 * (shape / 3).tanh(),
            3 * points[..., CLARITY] - 2,
            points[..., LEVEL].clamp(min=-40) / 10 + 1,
        ]
        inputs = torch.cat([torch.stack(curves, 2), self.spectrum(points[..., BANDS] / 3)], 2)
        syllables = self.syllable(torch.cat([self.contour(inputs.transpose(1, 2)), scalars], 1))
        context, _ = self.sequence(syllables.reshape(excerpt_count, -1, WIDTH))
        return self.output(torch.cat([syllables, context.reshape(-1, WIDTH)], 1))


class ToneEnsemble(nn.ModuleList):
    """The exported graph: the mean of several models, on the syllables of one take."""

    def forward(self, rows: Tensor) -> Tensor:
        return torch.stack([model(rows, 1) for model in self]).mean(0)


def augment_excerpts(rows: Tensor) -> Tensor:
    """Varies the pitch range, tempo and microphone of rows shaped (excerpts, length, columns)."""
    count, length, _ = rows.shape
    scalars, points = (
        part.unflatten(0, (count, length)) for part in split_rows(rows.flatten(0, 1))
    )
    if length <= MAX_WORD_LENGTH:
        weights = points[..., CLARITY] + 0.01
        centre = (points[..., PITCH] * weights).sum((1, 2)) / weights.sum((1, 2))
        points[..., PITCH] -= centre[:, None, None]
        points[..., LEVEL] -= points[..., LEVEL].amax((1, 2), keepdim=True) - 1.5
        scalars[:, 0, PAUSE_BEFORE] = scalars[:, -1, PAUSE_AFTER] = 1
        # A word on its own is said more slowly, and with a wider pitch range.
        scalars[..., DURATIONS] += 0.3 * torch.rand(count, 1, 1)
        points[..., PITCH] *= 1 + 0.3 * torch.rand(count, 1, 1)
    points[..., PITCH] *= (0.25 * torch.randn(count, 1, 1)).exp()
    points[..., PITCH] += 0.6 * torch.randn(count, 1, 1) + 0.3 * torch.randn(count, length, 1)
    points[..., PITCH] += 0.5 * torch.randn(count, length, 1) * torch.linspace(-1, 1, POINT_COUNT)
    points[..., BANDS] += torch.randn(count, length, 1, BAND_COUNT)
    points[..., LEVEL] += 2 * torch.randn(count, length, 1)
    points[..., BANDS] += 0.7 * torch.randn(count, 1, 1, BAND_COUNT)
    # Without this the model would guess the tone from the vowel, which a learner gets right.
    points[..., BANDS] *= torch.rand(count, length, 1, 1) > 0.3
    scalars[..., DURATIONS] += 0.25 * torch.randn(count, 1, 1) + 0.1
    return torch.cat([scalars, points.flatten(2)], 2).flatten(0, 1)


def list_excerpts(take_rows: list[Tensor], length: int) -> Tensor:
    """Returns the row indexes of each run of length syllables. A word is the end of a take."""
    runs = [take.unfold(0, length, 1) for take in take_rows if len(take) >= length]
    return torch.cat([take_runs[-length:] if length <= 2 else take_runs for take_runs in runs])


def fit_tone_model(
    rows: Tensor, accepted: Tensor, take_rows: list[Tensor], step_count: int
) -> ToneModel:
    excerpts = [list_excerpts(take_rows, length) for length in EXCERPT_LENGTHS]
    # Adding the priors in training leaves logits that favour no tone.
    log_priors = accepted.mean(0).log()
    model = ToneModel()

    def compute_loss() -> Tensor:
        candidates = excerpts[int(torch.randint(len(excerpts), ()))]
        count = BATCH_SYLLABLE_COUNT // candidates.shape[1]
        indexes = candidates[torch.randint(len(candidates), (count,))]
        logits = model(augment_excerpts(rows[indexes]), count) + log_priors
        likelihoods = (logits.softmax(1) * accepted[indexes.flatten()]).sum(1)
        # The constant limits the pull of a wrong dictionary tone.
        return -(likelihoods + 0.003).log().mean()

    fit_model(model, compute_loss, step_count, learning_rate=0.005)
    return model


@torch.no_grad()
def report_validation(
    models: list[ToneModel], folds: list[Fold], rows: Tensor, accepted: Tensor
) -> None:
    """Prints how many right and wrong full tones each probability threshold would mark."""
    takes = [
        (model, take)
        for model, fold in zip(models, folds, strict=True)
        for take in fold.validation_takes
    ]
    probabilities = torch.cat([model(rows[take], 1) for model, take in takes]).softmax(1)
    is_accepted = torch.cat([accepted[take] for _, take in takes]) > 0
    has_full_tone = is_accepted[:, :-1].any(1)
    right = (probabilities * is_accepted).sum(1)[has_full_tone]
    wrong = probabilities[:, :-1][~is_accepted[:, :-1] & has_full_tone[:, None]]
    for threshold in REPORTED_THRESHOLDS:
        right_rate, wrong_rate = ((values < threshold).float().mean() for values in (right, wrong))
        print(f"  under {threshold}: {wrong_rate:.1%} of wrong and {right_rate:.1%} of right tones")


def train_model(job: Job) -> None:
    rows, accepted = load_table(job["rows"]), load_table(job["accepted"])
    folds = list_folds(job)
    models = [
        fit_tone_model(rows, accepted, fold.training_takes, job["stepCount"]) for fold in folds
    ]
    export_model(ToneEnsemble(models), {"rows": rows[:2]}, ["logits"], job["modelPath"])
    report_validation(models, folds, rows, accepted)


if __name__ == "__main__":
    train_model(load_job())
