"""Train the plant network. Run the command again to resume from its checkpoint."""

import logging
import math
import random
from concurrent.futures import Executor, ThreadPoolExecutor
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.optim import Adam, Optimizer
from torch.optim.lr_scheduler import LambdaLR

from plant_model.arguments import RunDirectory, create_parser
from plant_model.dataset import Photo, load_dataset
from plant_model.discoloration_training import train_discoloration_head
from plant_model.distillation import LOSS_WEIGHTS, Distillation
from plant_model.fitting import compute_log_prior
from plant_model.muon import Muon
from plant_model.network import PlantNetwork
from plant_model.teacher import Teacher

SEED = 0
BATCH_SIZE = 64
# Each thread computes one micro-batch's gradient, so threads synchronise only once a step.
MICRO_BATCH_SIZE = 16
INITIALIZATION_PHOTO_COUNT = 512
POINTWISE_LEARNING_RATE = 0.008
CLASS_HEAD_LEARNING_RATE = 5e-4
DEFAULT_LEARNING_RATE = 3e-3
# Step -> factor of the learning rates, interpolated linearly.
LEARNING_RATE_SCHEDULE = {0: 1 / 15, 14: 1, 440: 1, 530: 0.5, 700: 0.5, 808: 0.35, 940: 0}
STEP_COUNT = max(LEARNING_RATE_SCHEDULE)
CHECKPOINT_INTERVAL = 20

logger = logging.getLogger(__name__)


def shuffle_epochs(photos: list[Photo]) -> list[Photo]:
    generator = random.Random(SEED)
    epoch_count = math.ceil(STEP_COUNT * BATCH_SIZE / len(photos))
    return [photo for _ in range(epoch_count) for photo in generator.sample(photos, len(photos))]


def get_learning_rate_factor(step: int) -> float:
    steps, factors = zip(*LEARNING_RATE_SCHEDULE.items(), strict=True)
    return float(np.interp(step, steps, factors))


def create_optimizers(model: Distillation) -> list[Optimizer]:
    class_weight = model.network.class_head.weight
    weights = [
        weight
        for weight in model.parameters()
        if weight.requires_grad and weight is not class_weight
    ]
    pointwise_weights = [weight for weight in weights if weight.shape[2:] == (1, 1)]
    other_weights = [weight for weight in weights if weight.shape[2:] != (1, 1)]
    return [
        Muon(pointwise_weights, POINTWISE_LEARNING_RATE),
        Adam([class_weight], CLASS_HEAD_LEARNING_RATE, betas=(0.9, 0.99)),
        Adam(other_weights, DEFAULT_LEARNING_RATE, betas=(0.9, 0.99)),
    ]


def compute_gradients(
    model: Distillation, sequence: list[Photo], step: int, executor: Executor
) -> Tensor:
    """Set each weight's `grad` for batch `step` of `sequence`, and return the loss terms."""
    weights = [weight for weight in model.parameters() if weight.requires_grad]

    def run_micro_batch(start_index: int) -> tuple[Tensor, ...]:
        torch.set_flush_denormal(True)
        photos = sequence[start_index : start_index + MICRO_BATCH_SIZE]
        losses = model.compute_losses(photos, seed=start_index)
        loss = torch.stack([LOSS_WEIGHTS[name] * value for name, value in losses.items()]).sum()
        return torch.stack(list(losses.values())).detach(), *torch.autograd.grad(loss, weights)

    start_indices = range(step * BATCH_SIZE, (step + 1) * BATCH_SIZE, MICRO_BATCH_SIZE)
    results = executor.map(run_micro_batch, start_indices)
    loss_terms, *gradients = (
        torch.stack(values).mean(dim=0) for values in zip(*results, strict=True)
    )
    for weight, gradient in zip(weights, gradients, strict=True):
        weight.grad = gradient
    return loss_terms


def train_network(
    model: Distillation, photos: list[Photo], checkpoint_path: Path, executor: Executor
) -> None:
    sequence = shuffle_epochs(photos)
    optimizers = create_optimizers(model)
    schedulers = [LambdaLR(optimizer, get_learning_rate_factor) for optimizer in optimizers]
    updaters: list[Optimizer | LambdaLR] = [*optimizers, *schedulers]
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        model.load_state_dict(checkpoint["model"])
        for updater, state in zip(updaters, checkpoint["updaters"], strict=True):
            updater.load_state_dict(state)
    else:
        model.initialize_new_layers(sequence[:INITIALIZATION_PHOTO_COUNT])

    loss_history = []
    for step in range(schedulers[0].last_epoch, STEP_COUNT):
        loss_history.append(compute_gradients(model, sequence, step, executor))
        for updater in updaters:
            updater.step()
        if (step + 1) % CHECKPOINT_INTERVAL == 0 or step + 1 == STEP_COUNT:
            states = [updater.state_dict() for updater in updaters]
            temporary_path = checkpoint_path.with_suffix(".tmp")
            torch.save({"model": model.state_dict(), "updaters": states}, temporary_path)
            temporary_path.replace(checkpoint_path)
            logger.info("step %d/%d: %s", step + 1, STEP_COUNT, format_losses(loss_history))
            loss_history.clear()


def format_losses(loss_history: list[Tensor]) -> str:
    means = torch.stack(loss_history).mean(dim=0)
    return " ".join(f"{name}={mean:.3f}" for name, mean in zip(LOSS_WEIGHTS, means, strict=True))


def main() -> None:
    arguments = create_parser(__doc__).parse_args()
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    torch.set_num_threads(1)
    torch.manual_seed(SEED)
    run_directory = RunDirectory(arguments.run_directory)
    run_directory.path.mkdir(parents=True, exist_ok=True)

    dataset = load_dataset(arguments.photos)
    photos = dataset.get_split("train")
    teacher = Teacher(arguments.aiy_model, dataset)
    with ThreadPoolExecutor(arguments.threads) as executor:
        if not run_directory.checkpoint_path.exists():
            teacher.fit_class_head(teacher.extract_features(photos, executor), photos)
        model = Distillation(PlantNetwork(dataset.class_count), teacher, compute_log_prior(photos))
        train_network(model, photos, run_directory.checkpoint_path, executor)
    if not run_directory.discoloration_head_path.exists():
        torch.save(
            train_discoloration_head(dataset).state_dict(), run_directory.discoloration_head_path
        )


if __name__ == "__main__":
    main()
