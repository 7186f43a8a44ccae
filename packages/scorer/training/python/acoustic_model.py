"""The time-delay neural network (TDNN) that scores the HMM states of every language."""

import torch
from torch import Tensor, nn
from torch.nn import functional

MEL_BAND_COUNT = 48
FRAME_STRIDE = 3
WIDTH = 192
ENGLISH_PHONEME_COUNT = 39
# Quality, accuracy and fluency, then a correction of the quality for each expected phoneme.
GENERAL_RATING_COUNT = 3
RATING_COUNT = GENERAL_RATING_COUNT + ENGLISH_PHONEME_COUNT


def create_layer(convolution: nn.Conv2d) -> nn.Sequential:
    return nn.Sequential(convolution, nn.BatchNorm2d(convolution.out_channels), nn.ReLU(True))


class AcousticModel(nn.Module):
    """Takes one step for every FRAME_STRIDE frames, with an output layer for each of them."""

    def __init__(self, dilations: list[int], state_count: int) -> None:
        super().__init__()
        self.front = nn.Sequential(
            create_layer(nn.Conv2d(1, 16, 5, stride=(2, FRAME_STRIDE), padding=(2, 1), bias=False)),
            create_layer(nn.Conv2d(16, 32, 3, stride=(2, 1), padding=1, bias=False)),
            create_layer(nn.Conv2d(32, WIDTH, (MEL_BAND_COUNT // 4, 1), bias=False)),
        )
        self.blocks = nn.ModuleList(
            create_layer(
                nn.Conv2d(WIDTH, WIDTH, (1, 3), padding=(0, size), dilation=(1, size), bias=False)
            )
            for size in dilations
        )
        self.normalization = nn.BatchNorm2d(WIDTH)
        self.states = nn.ModuleList(nn.Linear(WIDTH, state_count) for _ in range(FRAME_STRIDE))
        self.ratings = nn.Linear(WIDTH, RATING_COUNT)
        nn.init.zeros_(self.ratings.weight)
        nn.init.zeros_(self.ratings.bias)

    def encode_frames(self, log_mel: Tensor) -> Tensor:
        """Maps (batch, frames, bands) to (batch, frames / FRAME_STRIDE, WIDTH)."""
        hidden = self.front(log_mel.transpose(1, 2).unsqueeze(1).contiguous())
        for block in self.blocks:
            hidden = hidden + block(hidden)
        return self.normalization(hidden).permute(0, 2, 3, 1).flatten(1, 2)

    def compute_state_logits(self, hidden: Tensor, output_indexes: Tensor) -> Tensor:
        logits = [
            functional.linear(hidden, layer.weight[output_indexes], layer.bias[output_indexes])
            for layer in self.states
        ]
        return torch.stack(logits, 2).flatten(1, 2)

    def compute_ratings(self, hidden: Tensor) -> Tensor:
        return torch.stack([self.ratings(hidden)] * FRAME_STRIDE, 2).flatten(1, 2)


class InferenceModel(nn.Module):
    """The exported graph, whose outputs acousticModel.ts describes."""

    def __init__(self, model: AcousticModel, scaled_log_priors: Tensor) -> None:
        super().__init__()
        self.model = model
        self.scaled_log_priors = nn.Buffer(scaled_log_priors)

    def forward(self, log_mel: Tensor, output_indexes: Tensor) -> tuple[Tensor, Tensor]:
        hidden = self.model.encode_frames(log_mel[None])
        logits = self.model.compute_state_logits(hidden, output_indexes)[0]
        scores = logits - self.scaled_log_priors[output_indexes]
        return scores - scores.amax(1, keepdim=True), self.model.compute_ratings(hidden)[0]
