"""Simulates other voices, rooms and microphones on log-mel batches of (chunks, frames, bands)."""

import math

import torch
from torch import Tensor

from acoustic_model import MEL_BAND_COUNT

BANDS = torch.arange(MEL_BAND_COUNT).float()
BAND_CENTRES_HZ = 760 * (8300 / 760) ** ((BANDS + 1) / (MEL_BAND_COUNT + 1)) - 700
EQUALIZER_BASIS = torch.cos(torch.arange(6)[:, None] * BANDS * torch.pi / MEL_BAND_COUNT)
MIN_LOG_ENERGY = math.log(1e-4)  # ENERGY_FLOOR in logMel.ts.


def sample_uniform(low: float, high: float, chunk_count: int) -> Tensor:
    return low + (high - low) * torch.rand(chunk_count, 1, 1)


def sample_flags(probability: float, chunk_count: int) -> Tensor:
    return torch.rand(chunk_count, 1, 1) < probability


def sample_equalizer(deviation: float, chunk_count: int) -> Tensor:
    """Returns a smooth random log gain for each band."""
    return deviation * torch.randn(chunk_count, 1, len(EQUALIZER_BASIS)) @ EQUALIZER_BASIS


def warp_frequencies(log_mel: Tensor) -> Tensor:
    """Shifts the formants, as a longer vocal tract or a child's shorter one does."""
    shape = torch.sin(BANDS * torch.pi / (MEL_BAND_COUNT + 6)).sqrt()
    sources = (BANDS + sample_uniform(-3.3, 2.5, len(log_mel)) * shape).clamp(0, BANDS[-1])
    return log_mel @ (1 - (sources - BANDS[:, None]).abs()).clamp(min=0)


def impose_notes(log_mel: Tensor) -> Tensor:
    """Replaces the harmonics of voiced frames by those of steady, often high, sung notes."""
    chunk_count, frame_count, _ = log_mel.shape
    note_length = int(torch.randint(25, 80, ()))
    pitch_hz = 170 * 3.6 ** torch.rand(chunk_count, frame_count // note_length + 1, 1)
    distances_hz = BAND_CENTRES_HZ - pitch_hz * (BAND_CENTRES_HZ / pitch_hz).round().clamp(min=1)
    band_widths_hz = 22 + 0.033 * (BAND_CENTRES_HZ + 700)
    combs = (-((distances_hz / band_widths_hz) ** 2)).exp() + 0.001
    harmonics = (combs * (1 + 0.3 * pitch_hz / band_widths_hz)).log()
    smoothing = (3 - BANDS / 24 - (BANDS[:, None] - BANDS).abs()).clamp(min=0)
    envelope = (log_mel.exp() @ (smoothing / smoothing.sum(0))).log()
    is_voiced = log_mel[..., :12].mean(2, keepdim=True) > -2.5
    sung = envelope + harmonics[:, torch.arange(frame_count) // note_length]
    return restore_mean(torch.where(is_voiced, sung, log_mel), log_mel)


def add_reverberation(energy: Tensor) -> Tensor:
    chunk_count, frame_count, _ = energy.shape
    delays = torch.arange(frame_count)[:, None] - torch.arange(frame_count)
    decay = 0.65 + 0.2 * torch.rand(1)
    response = (1 - decay) * decay ** delays.clamp(0, 60) * (delays > 0)
    gain = sample_flags(0.3, chunk_count) * sample_uniform(0, 0.7, chunk_count) ** 2
    return energy + gain * (response @ energy)


def sample_noise(chunk_count: int, frame_count: int) -> Tensor:
    """Returns the energy of steady noise with occasional clicks."""
    fluctuation = torch.linspace(0.8, 0.35, MEL_BAND_COUNT) * torch.randn(frame_count, len(BANDS))
    tilt = sample_uniform(-2, 4, chunk_count) * torch.linspace(-1, 1, MEL_BAND_COUNT)
    colour = (sample_equalizer(0.5, chunk_count) + tilt).exp()

    impulses = 1000 * (torch.rand(chunk_count, frame_count, 1) < 0.001)
    clicks = impulses + 0.3 * impulses.roll(1, 1) + 0.03 * impulses.roll(2, 1)
    return colour * (fluctuation.exp() + clicks)


def mask_ranges(log_mel: Tensor) -> Tensor:
    """SpecAugment with two frequency masks and a short time mask."""
    chunk_count, frame_count, _ = log_mel.shape

    def sample_mask(positions: Tensor, max_radius: float) -> Tensor:
        distances = (positions - sample_uniform(0, len(positions), chunk_count)).abs()
        return distances > sample_uniform(-1.5, max_radius, chunk_count)

    band_mask = sample_mask(BANDS, 3) & sample_mask(BANDS, 3)
    return log_mel * band_mask * sample_mask(torch.arange(frame_count)[:, None], 2)


def restore_mean(degraded: Tensor, clean: Tensor) -> Tensor:
    """Removes most of the level that was added to the loud frames, as logMel.ts would."""
    is_loud = (clean.mean(2)[:, None] > -2).float()
    return degraded - is_loud @ (degraded - clean) / (1.15 * is_loud.sum(2, keepdim=True) + 1)


def augment_chunks(log_mel: Tensor, music: Tensor, is_muted: Tensor, is_sung: Tensor) -> Tensor:
    """Chunks for which is_muted is true lose their speech, and get noise as loud as speech."""
    chunk_count, frame_count, _ = log_mel.shape
    speech = warp_frequencies(log_mel)
    speech[is_sung.flatten()] = impose_notes(speech[is_sung.flatten()])
    has_music = sample_flags(0.25, chunk_count) | (is_muted & sample_flags(0.5, chunk_count))
    noise = torch.where(has_music, music.exp(), sample_noise(chunk_count, frame_count))
    energy = add_reverberation(speech.exp()) + sample_uniform(-14, -0.5, chunk_count).exp() * noise
    mixture = torch.where(is_muted, noise.log() - 0.5, restore_mean(energy.log(), speech))
    low_pass = -2 * (BANDS - sample_uniform(36, 130, chunk_count)).clamp(min=0)
    filtered = mixture + (sample_equalizer(0.45, chunk_count) + low_pass)
    return mask_ranges(filtered.clamp(min=MIN_LOG_ENERGY) * sample_uniform(0.88, 1.12, chunk_count))
