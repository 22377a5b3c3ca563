"""Builds labelled training images by turning the green leaves of real photos yellow or brown."""

import io
from typing import NamedTuple

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image

from plant_model.dataset import NON_PLANT, Photo
from plant_model.recolouring import (
    BROWN,
    LUMA_WEIGHTS,
    PETAL,
    PURPLE,
    SILVER,
    VIEW_SIZE,
    YELLOW,
    ColourMasks,
    Floats,
    blend_images,
    blur_mask,
    compute_colour_masks,
    create_noise,
    evaluate_ramp,
    recolour_image,
    to_image,
)

MIN_GREEN_FRACTION = 0.12
BACKGROUND_PROBABILITY = 0.12
GROUND_TINT_PROBABILITY = 0.2
PETAL_TINT_PROBABILITY = 0.15
DISCOLORATION_PROBABILITY = 0.33
HEALTHY_TINT_PROBABILITY = 0.3
PARTIAL_DISCOLORATION_PROBABILITY = 0.45
YELLOW_PROBABILITY = 0.15
LOW_RESOLUTION_PROBABILITY = 0.25


class View(NamedTuple):
    pixels: NDArray[np.uint8]
    leaf_mask: Floats
    """Yellow and brown pixels that are leaves."""
    other_mask: Floats
    """Yellow and brown pixels that are not."""


def create_view(photo: Photo, background: Photo, generator: Generator) -> View:
    rgb = _load_random_crop(photo, generator)
    masks = compute_colour_masks(rgb)
    green_mask = masks.green
    is_leafy = photo.scientific_name != NON_PLANT and green_mask.mean() > MIN_GREEN_FRACTION
    focus_mask = _compute_focus_mask(rgb)
    leaf_mask, other_mask = _label_warm_pixels(photo, masks)

    if is_leafy and generator.random() < BACKGROUND_PROBABILITY:
        green_mask = green_mask * _create_blob(generator)
        rgb = blend_images(_load_random_crop(background, generator), rgb, green_mask)
        masks = compute_colour_masks(rgb)
        leaf_mask, other_mask = np.zeros_like(green_mask), masks.warm

    # Tinting ground and petals as well stops the head from learning the traces of recolouring.
    for probability, palette, region_mask in (
        (GROUND_TINT_PROBABILITY, BROWN, masks.dull),
        (PETAL_TINT_PROBABILITY, PETAL, 1 - masks.dull),
    ):
        if generator.random() < probability:
            opacity: Floats = region_mask * (1 - masks.green) * (1 - leaf_mask)
            rgb = blend_images(rgb, recolour_image(rgb, palette, generator), opacity)
            other_mask = np.maximum(other_mask, opacity * (1 - blur_mask(masks.green, 4)) ** 4)

    if is_leafy and generator.random() < DISCOLORATION_PROBABILITY:
        opacity = green_mask
        if generator.random() < PARTIAL_DISCOLORATION_PROBABILITY:
            noise = create_noise(int(generator.integers(2, 12)), generator)
            opacity = opacity * evaluate_ramp(noise + generator.uniform(-0.8, 1.2), -0.15, 0.15)
        palette = YELLOW if generator.random() < YELLOW_PROBABILITY else BROWN
        rgb = blend_images(rgb, recolour_image(rgb, palette, generator), opacity)
        leaf_mask = np.maximum(leaf_mask, opacity * focus_mask)
        other_mask = other_mask * (1 - opacity) ** 4
    elif is_leafy and generator.random() < HEALTHY_TINT_PROBABILITY:
        # Without these, the head would take the mere absence of green for illness.
        palette = SILVER if generator.random() < 0.5 else PURPLE
        rgb = blend_images(rgb, recolour_image(rgb, palette, generator), green_mask)

    pixels = _degrade_image(rgb, generator)
    warm_mask = compute_colour_masks(pixels / np.float32(255)).warm
    return View(pixels, leaf_mask * warm_mask, other_mask * warm_mask)


def _compute_focus_mask(rgb: Floats) -> Floats:
    """Blurred greenery is background, and once recoloured it looks like blurred ground."""
    luma = rgb @ LUMA_WEIGHTS
    return evaluate_ramp(blur_mask(20 * np.abs(luma - blur_mask(luma, 1)), 12), 0.06, 0.16)


def _label_warm_pixels(photo: Photo, masks: ColourMasks) -> tuple[Floats, Floats]:
    """On a diseased plant, warm pixels amid green are lesions, and the rest stay unlabelled."""
    empty_mask = np.zeros_like(masks.warm)
    if photo.condition == "brown":
        return masks.warm, empty_mask
    if photo.condition == "diseased":
        return masks.warm * evaluate_ramp(blur_mask(masks.green, 10), 0.45, 0.65), empty_mask
    return empty_mask, masks.warm


def _load_random_crop(photo: Photo, generator: Generator) -> Floats:
    with Image.open(photo.path) as image:
        width, height = generator.uniform(0.45, 1, 2) * image.size
        left = generator.uniform(0, image.width - width)
        top = generator.uniform(0, image.height - height)
        crop = image.convert("RGB").resize(
            (VIEW_SIZE, VIEW_SIZE), box=(left, top, left + width, top + height)
        )
    if generator.random() < 0.5:
        crop = crop.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    channel_gains = generator.uniform(0.75, 1.2) * generator.uniform(0.97, 1.03, 3)
    return np.asarray(crop, np.float32) * channel_gains.astype(np.float32) / 255


def _degrade_image(rgb: Floats, generator: Generator) -> NDArray[np.uint8]:
    image = to_image(rgb)
    if generator.random() < LOW_RESOLUTION_PROBABILITY:
        image = image.reduce(int(generator.choice([2, 2, 3]))).resize(image.size)
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=int(generator.integers(65, 98)))
    return np.asarray(Image.open(buffer))


def _create_blob(generator: Generator) -> Floats:
    offsets = np.linspace(-1, 1, VIEW_SIZE, dtype=np.float32)
    distances = np.hypot(*np.meshgrid(offsets, offsets)) + 0.15 * create_noise(10, generator)
    radius = generator.uniform(0.35, 1.3)
    return evaluate_ramp(distances, radius + 0.03, radius)
