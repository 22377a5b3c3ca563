"""Trains the discoloration head on cached features of the frozen ImageNet blocks."""

import csv
from collections.abc import Iterator
from dataclasses import replace
from itertools import cycle, islice
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from plant_model.dataset import NON_PLANT, Dataset, Photo
from plant_model.discoloration import FEATURE_CHANNEL_COUNT, DiscolorationHead
from plant_model.discoloration_views import View, create_view
from plant_model.images import normalize_images
from plant_model.network import PlantNetwork
from plant_model.recolouring import VIEW_SIZE

# The few real photos of mostly brown plants, model-labelled. Its `test` rows are never trained on.
BROWN_PHOTOS_PATH = Path(__file__).with_name("brown_photos.csv")
BROWN_PHOTO_REPEAT_COUNT = 8
MIN_LEAF_SHARE = 0.02
MIN_OTHER_SHARE = 0.08
VIEW_COUNT = 25_600
CELL_SIZE = 16
EXTRACTION_BATCH_SIZE = 4
BATCH_SIZE = 64
EPOCH_COUNT = 10
LEARNING_RATE = 0.006
WEIGHT_DECAY = 0.05


def train_discoloration_head(dataset: Dataset) -> DiscolorationHead:
    torch.manual_seed(0)
    head = DiscolorationHead()
    head.eval()
    fit_classifier(head, *extract_examples(head, generate_views(select_photos(dataset))))
    return head


def select_photos(dataset: Dataset) -> list[Photo]:
    with BROWN_PHOTOS_PATH.open(encoding="utf-8", newline="") as file:
        brown_splits = {Path(row["path"]).name: row["split"] for row in csv.DictReader(file)}
    photos = dataset.get_split("train")
    brown_photos = [
        replace(photo, condition="brown")
        for photo in photos
        if brown_splits.get(photo.path.name) == "train"
    ]
    other_photos = [photo for photo in photos if photo.path.name not in brown_splits]
    return other_photos + brown_photos * BROWN_PHOTO_REPEAT_COUNT


def generate_views(photos: list[Photo]) -> Iterator[View]:
    """Cycle through `photos`, skipping views that have too few warm pixels to learn from."""
    backgrounds = [photo for photo in photos if photo.scientific_name == NON_PLANT]
    generator = np.random.default_rng(0)
    for photo, background in zip(cycle(photos), cycle(backgrounds)):
        view = create_view(photo, background, generator)
        if view.leaf_mask.mean() > MIN_LEAF_SHARE or view.other_mask.mean() > MIN_OTHER_SHARE:
            yield view


@torch.no_grad()
def extract_examples(head: DiscolorationHead, view_source: Iterator[View]) -> tuple[Tensor, Tensor]:
    """Return each view's features, and each cell's shares of warm leaf and other warm pixels."""
    stem = PlantNetwork(class_count=1).stem.eval()
    map_size = VIEW_SIZE // CELL_SIZE
    features = torch.empty(VIEW_COUNT, FEATURE_CHANNEL_COUNT, map_size, map_size, dtype=torch.half)
    shares = torch.empty(VIEW_COUNT, 2, map_size, map_size)
    for indices in torch.arange(VIEW_COUNT).split(EXTRACTION_BATCH_SIZE):
        views = list(islice(view_source, len(indices)))
        pixels = torch.from_numpy(normalize_images(np.stack([view.pixels for view in views])))
        masks = torch.from_numpy(np.array([(view.leaf_mask, view.other_mask) for view in views]))
        stem_map = stem(pixels.contiguous(memory_format=torch.channels_last))
        features[indices] = head.extract_features(stem_map).half()
        shares[indices] = functional.avg_pool2d(masks, CELL_SIZE)
    return features, shares


def fit_classifier(head: DiscolorationHead, features: Tensor, shares: Tensor) -> None:
    classifier = head.classifier.train()
    batches = [
        indices
        for _ in range(EPOCH_COUNT)
        for indices in torch.randperm(len(features)).split(BATCH_SIZE)
    ]
    optimizer = torch.optim.AdamW(classifier.parameters(), weight_decay=WEIGHT_DECAY)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, len(batches))
    for indices in batches:
        logits = classifier(features[indices].float())[:, 0]
        leaf_shares, other_shares = shares[indices].unbind(dim=1)
        # Cross-entropy over the warm pixels, each of which takes the logit of its cell.
        losses = leaf_shares * functional.softplus(-logits) + other_shares * functional.softplus(
            logits
        )
        optimizer.zero_grad()
        losses.mean().backward()
        optimizer.step()
        schedule.step()
    classifier.eval()
