"""Loads photos as uint8 RGB arrays (N x size x size x 3), as the server does or augmented."""

import math
import random
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageEnhance

from plant_model.dataset import Photo

MIN_CROP_AREA = 0.25
MAX_ASPECT_RATIO = 1.5
ROTATION_PROBABILITY = 0.3
LOW_RESOLUTION_PROBABILITY = 0.1
COLOUR_JITTER = 0.25


def load_images(photos: Sequence[Photo], size: int) -> NDArray[np.uint8]:
    return np.stack(
        [
            np.asarray(_open_rgb(photo).resize((size, size), Image.Resampling.LANCZOS))
            for photo in photos
        ]
    )


def load_augmented_images(photos: Sequence[Photo], size: int, seed: int) -> NDArray[np.uint8]:
    generator = random.Random(seed)
    return np.stack(
        [np.asarray(_augment_image(_open_rgb(photo), size, generator)) for photo in photos]
    )


def normalize_images(images: NDArray[np.uint8]) -> NDArray[np.float32]:
    """Convert to the backbones' input: N x 3 x size x size, in -1..1."""
    return np.ascontiguousarray(images.transpose(0, 3, 1, 2) / np.float32(128) - 1, np.float32)


def _open_rgb(photo: Photo) -> Image.Image:
    with Image.open(photo.path) as image:
        return image.convert("RGB")


def _augment_image(image: Image.Image, size: int, generator: random.Random) -> Image.Image:
    if generator.random() < LOW_RESOLUTION_PROBABILITY:
        image = image.reduce(2)
    image = image.resize((size, size), Image.Resampling.LANCZOS, _sample_crop(image, generator))
    if generator.random() < 0.5:
        image = image.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    if generator.random() < ROTATION_PROBABILITY:
        image = image.rotate(generator.choice([90, 180, 270]))
    for enhancer in (ImageEnhance.Brightness, ImageEnhance.Contrast, ImageEnhance.Color):
        image = enhancer(image).enhance(1 + generator.uniform(-COLOUR_JITTER, COLOUR_JITTER))
    return image


def _sample_crop(image: Image.Image, generator: random.Random) -> tuple[float, float, float, float]:
    area = image.width * image.height * generator.uniform(MIN_CROP_AREA, 1)
    aspect_ratio = MAX_ASPECT_RATIO ** generator.uniform(-1, 1)
    width = min(image.width, math.sqrt(area * aspect_ratio))
    height = min(image.height, math.sqrt(area / aspect_ratio))
    left = generator.uniform(0, image.width - width)
    top = generator.uniform(0, image.height - height)
    return left, top, left + width, top + height
