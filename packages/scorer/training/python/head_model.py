"""Turns the evidence for each phoneme into the logits that headModel.ts describes."""

import torch
from torch import Tensor, nn
from torch.nn import functional

WIDTH = 64
PAIR_WIDTH = 2
DROPOUT = 0.1
LANGUAGE_COUNT = 3
ENGLISH = 0
MAX_PHONEME_COUNT = 59
# The columns of a row, as in createHeadRows.
WORD, LANGUAGE, PHONEME = range(3)
RATIOS = slice(3, 3 + MAX_PHONEME_COUNT)
COVERAGE = slice(RATIOS.stop, RATIOS.stop + 2)
TIMING = slice(COVERAGE.stop, COVERAGE.stop + 4)
SOUND = slice(TIMING.stop, None)
# A gain sets how fast its weights learn. A small one keeps rare phonemes close to their language.
PRIOR_GAIN, HEARD_GAIN, EXPECTED_GAIN = 3, 0.15, 0.3


def get_phoneme_indexes(rows: Tensor) -> Tensor:
    """Returns an index for each expected phoneme that is unique across the languages."""
    return (MAX_PHONEME_COUNT * rows[:, LANGUAGE] + rows[:, PHONEME]).long()


def average_groups(values: Tensor, groups: Tensor, weights: Tensor) -> Tensor:
    """Replaces each row of values by the weighted mean of the rows in its group."""
    weighted = torch.cat([weights, weights * values], 1)
    sums = torch.zeros_like(weighted).scatter_add(0, groups[:, None].expand_as(weighted), weighted)
    row_sums = sums.index_select(0, groups)
    return row_sums[:, 1:] / row_sums[:, :1]


def join_neighbours(values: Tensor, takes: Tensor) -> Tensor:
    """Appends the previous and next row of the same take, or zeros."""
    padded = functional.pad(values, (0, 0, 1, 1))
    padded_takes = functional.pad(takes, (1, 1), value=-1)
    previous = padded[:-2] * (padded_takes[:-2] == takes)[:, None]
    following = padded[2:] * (padded_takes[2:] == takes)[:, None]
    return torch.cat([previous, values, following], 1)


def count_columns(columns: slice) -> int:
    return columns.stop - columns.start


def create_layer(input_width: int, output_width: int) -> nn.Sequential:
    return nn.Sequential(nn.Linear(input_width, output_width), nn.SiLU())


def create_embedding(count: int, width: int) -> nn.Embedding:
    return nn.Embedding.from_pretrained(torch.zeros(count, width), freeze=False)


class Head(nn.Module):
    def __init__(self, training_rows: Tensor) -> None:
        super().__init__()
        phoneme_count = LANGUAGE_COUNT * MAX_PHONEME_COUNT
        self.mean = nn.Buffer(training_rows[:, SOUND].mean(0))
        self.deviation = nn.Buffer(training_rows[:, SOUND].std(0).clamp(min=0.3))
        self.language = create_embedding(LANGUAGE_COUNT, 2 * WIDTH)
        self.expected = create_embedding(phoneme_count, 2 * WIDTH)
        self.pair_priors = create_embedding(phoneme_count, PAIR_WIDTH * MAX_PHONEME_COUNT)
        self.heard = nn.Linear(MAX_PHONEME_COUNT, WIDTH, bias=False)
        nn.init.zeros_(self.heard.weight)
        self.input = nn.Linear(len(self.mean) + PAIR_WIDTH, WIDTH)
        self.dropout = nn.Dropout(DROPOUT)
        self.neighbourhood = create_layer(3 * WIDTH, WIDTH)
        self.presence = nn.Sequential(
            create_layer(2 * WIDTH + count_columns(COVERAGE), 24), nn.Linear(24, 1)
        )
        self.context = create_layer(3 * WIDTH, WIDTH)
        self.phoneme = nn.Linear(WIDTH, 2)
        self.take = nn.Linear(2 * WIDTH, 2)
        self.timing = nn.Sequential(create_layer(count_columns(TIMING), 16), nn.Linear(16, 1))

    def encode_phonemes(self, rows: Tensor) -> Tensor:
        languages = rows[:, LANGUAGE].long()
        phonemes = get_phoneme_indexes(rows)
        ratios = rows[:, RATIOS]
        priors = self.pair_priors(phonemes).reshape(-1, PAIR_WIDTH, MAX_PHONEME_COUNT)
        # A soft maximum over the rivals, weighted by how often each one means an error.
        pairs = (1.5 * ratios[:, None] + PRIOR_GAIN * priors).logsumexp(2) / 2
        # Which rivals come close reveals an accent. Only English has ratings to learn that from.
        close_rivals = (ratios + 2).clamp(min=0) * (languages == ENGLISH)[:, None]
        sound = (rows[:, SOUND] - self.mean) / self.deviation
        hidden = self.input(torch.cat([sound, pairs], 1)) + HEARD_GAIN * self.heard(close_rivals)
        scale, shift = (self.language(languages) + EXPECTED_GAIN * self.expected(phonemes)).chunk(
            2, 1
        )
        return self.dropout(functional.silu(hidden * (1 + scale) + shift))

    def forward(self, rows: Tensor, words: Tensor, takes: Tensor) -> Tensor:
        """words and takes give each row's group, as an index below len(rows)."""
        hidden = self.encode_phonemes(rows)
        hidden = hidden + self.neighbourhood(join_neighbours(hidden, takes))

        ones = torch.ones_like(hidden[:, :1])
        word = average_groups(hidden, words, ones)
        aligned = average_groups(hidden, takes, ones)
        presence = self.presence(torch.cat([word, aligned, rows[:, COVERAGE]], 1))

        # Words that were not said must not lower the ratings of those that were.
        said = presence.detach().sigmoid() + 0.01
        take = average_groups(hidden, takes, said)
        context = self.context(torch.cat([hidden, word, take], 1))
        accuracy, fluency = self.take(torch.cat([hidden, context], 1)).chunk(2, 1)
        ratings = torch.cat([accuracy, fluency + self.timing(rows[:, TIMING])], 1)
        return torch.cat([self.phoneme(context), presence, average_groups(ratings, takes, said)], 1)


class HeadEnsemble(nn.ModuleList):
    """The exported graph: the mean of several heads, on the rows of one take."""

    def forward(self, rows: Tensor) -> Tensor:
        words = rows[:, WORD].long()
        return torch.stack([head(rows, words, torch.zeros_like(words)) for head in self]).mean(0)
