"""The training loop that all models share."""

import time
from collections.abc import Callable

import torch
from torch import Tensor, nn

WARMUP_FRACTION = 0.04
MOMENTUM = 0.9
REPORT_COUNT = 10
# Smaller weights, such as biases and the first convolutions, are left to AdamW.
MIN_MUON_DIMENSION = 96


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Approximates the nearest semi-orthogonal matrix by Newton-Schulz iteration."""
    result = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        gram = result @ result.T
        result = 3.4445 * result + (-4.7750 * gram + 2.0315 * gram @ gram) @ result
    return result


class Muon(torch.optim.Optimizer):
    """Momentum with orthogonalized updates, scaled to take AdamW's learning rate.

    torch.optim.Muon rejects convolutions, and computes in bfloat16, which is slow on a CPU.
    """

    @torch.no_grad()
    def step(self) -> None:
        for group in self.param_groups:
            for weight in group["params"]:
                velocity = self.state[weight].setdefault("velocity", torch.zeros_like(weight))
                velocity.lerp_(weight.grad, 1 - MOMENTUM)
                update = orthogonalize_matrix(weight.grad.lerp(velocity, MOMENTUM).flatten(1))
                step_size = group["lr"] * 0.2 * max(update.shape) ** 0.5
                weight.mul_(1 - group["lr"] * group["weight_decay"])
                weight.sub_(update.reshape(weight.shape), alpha=step_size)


def fit_model(
    model: nn.Module, compute_loss: Callable[[], Tensor], step_count: int, learning_rate: float
) -> None:
    """Minimizes compute_loss, which draws a new batch on each call. Leaves model in eval mode."""
    settings = {"lr": learning_rate, "weight_decay": 0.1}
    kernels, others = [], []
    for weight in model.parameters():
        is_large_kernel = weight.ndim > 2 and len(weight) >= MIN_MUON_DIMENSION
        (kernels if is_large_kernel else others).append(weight)
    optimizers = [
        torch.optim.AdamW(others, fused=True, **settings),
        Muon([{"params": kernels}], settings),
    ]

    model.train()
    start_time = time.monotonic()
    losses = []
    for step in range(1, step_count + 1):
        progress = step / (step_count + 1)
        scale = min(progress / WARMUP_FRACTION, (1 - progress) / (1 - WARMUP_FRACTION))
        loss = compute_loss()
        model.zero_grad()
        loss.backward()
        for optimizer in optimizers:
            optimizer.param_groups[0]["lr"] = learning_rate * scale
            optimizer.step()
        losses.append(loss.item())
        if step % (step_count // REPORT_COUNT) == 0:
            elapsed_seconds = time.monotonic() - start_time
            mean_loss = sum(losses) / len(losses)
            print(f"  step {step}/{step_count}: loss {mean_loss:.4f}, {elapsed_seconds:.0f} s")
            losses.clear()
    model.eval()
