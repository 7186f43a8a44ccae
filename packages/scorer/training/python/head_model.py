"""Turns the evidence for each phoneme into the logits that headModel.ts describes."""

import torch
from torch import Tensor, nn
from torch.nn import functional

WIDTH = 48
EMBEDDING_WIDTH = 8
LANGUAGE_COUNT = 3
MAX_PHONEME_COUNT = 64
RIVAL_COUNT = 4
# The columns of a row, as in createHeadRow.
WORD, LANGUAGE, PHONEME = range(3)
RIVALS = slice(3, 7)
TIMING = slice(7, 11)
SOUND = slice(11, None)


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


def create_layer(input_width: int, output_width: int = WIDTH) -> nn.Sequential:
    return nn.Sequential(nn.Linear(input_width, output_width), nn.SiLU())


class Head(nn.Module):
    def __init__(self, training_rows: Tensor) -> None:
        super().__init__()
        self.mean = nn.Buffer(training_rows[:, SOUND].mean(0))
        self.deviation = nn.Buffer(training_rows[:, SOUND].std(0).clamp(min=0.3))
        self.language = nn.Embedding(LANGUAGE_COUNT, 2 * WIDTH)
        self.expected = nn.Embedding(LANGUAGE_COUNT * MAX_PHONEME_COUNT, 2 * WIDTH)
        self.heard = nn.Embedding(LANGUAGE_COUNT * MAX_PHONEME_COUNT, EMBEDDING_WIDTH)
        for embedding in (self.language, self.expected, self.heard):
            nn.init.zeros_(embedding.weight)
        self.input = nn.Linear(len(self.mean) + EMBEDDING_WIDTH, WIDTH)
        self.neighbourhood = create_layer(3 * WIDTH)
        self.presence = nn.Sequential(create_layer(2 * WIDTH, 24), nn.Linear(24, 1))
        self.context = create_layer(3 * WIDTH)
        self.phoneme = nn.Linear(WIDTH, 2)
        self.take = nn.Linear(2 * WIDTH, 2)
        self.timing = nn.Sequential(create_layer(TIMING.stop - TIMING.start, 16), nn.Linear(16, 1))

    def encode_phonemes(self, rows: Tensor) -> Tensor:
        languages = rows[:, LANGUAGE].long()
        offsets = MAX_PHONEME_COUNT * languages
        sound = rows[:, SOUND]
        # The padded zero is the ratio of the expected phoneme, which outweighs unlikely rivals.
        shares = functional.pad(2 * sound[:, :RIVAL_COUNT], (0, 1)).softmax(1)[:, :-1, None]
        heard = (shares * self.heard(rows[:, RIVALS].long() + offsets[:, None])).sum(1)
        # A small factor keeps rare phonemes close to the behaviour of their language.
        expected = 0.3 * self.expected(rows[:, PHONEME].long() + offsets)
        scale, shift = (self.language(languages) + expected).chunk(2, 1)
        hidden = self.input(torch.cat([(sound - self.mean) / self.deviation, heard], 1))
        return functional.silu(hidden * (1 + scale) + shift)

    def forward(self, rows: Tensor, words: Tensor, takes: Tensor) -> Tensor:
        """words and takes give each row's group, as an index below len(rows)."""
        hidden = self.encode_phonemes(rows)
        hidden = hidden + self.neighbourhood(join_neighbours(hidden, takes))

        ones = torch.ones_like(hidden[:, :1])
        word = average_groups(hidden, words, ones)
        presence = self.presence(torch.cat([word, average_groups(hidden, takes, ones)], 1))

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
