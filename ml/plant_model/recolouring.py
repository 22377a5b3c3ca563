"""Colour masks and tints for RGB images of `VIEW_SIZE` pixels square, with values in 0..1."""

from typing import Any, NamedTuple

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageFilter

VIEW_SIZE = 192
LUMA_WEIGHTS = np.array([0.299, 0.587, 0.114], np.float32)

Floats = NDArray[np.floating[Any]]


class Palette(NamedTuple):
    """The ranges from which one tint is drawn."""

    hue_deg: tuple[float, float]
    saturation: tuple[float, float]
    gain: tuple[float, float]


BROWN = Palette(hue_deg=(18, 44), saturation=(0.25, 0.75), gain=(0.7, 1.4))
YELLOW = Palette(hue_deg=(46, 56), saturation=(0.45, 0.8), gain=(1.2, 1.6))
PETAL = Palette(hue_deg=(15, 56), saturation=(0.15, 1), gain=(1.2, 1.9))
SILVER = Palette(hue_deg=(90, 230), saturation=(0, 0.14), gain=(1, 1.5))
PURPLE = Palette(hue_deg=(290, 355), saturation=(0.25, 0.65), gain=(0.6, 1.1))


class ColourMasks(NamedTuple):
    green: Floats
    warm: Floats
    """Yellow, orange and brown."""
    dull: Floats


def compute_colour_masks(rgb: Floats) -> ColourMasks:
    hsv = np.asarray(to_image(rgb).convert("HSV"), np.float32) / 255
    hue_deg, saturation, value = hsv[..., 0] * 360, hsv[..., 1], hsv[..., 2]
    has_colour = evaluate_ramp(saturation, 0.06, 0.14) * evaluate_ramp(value, 0.04, 0.1)
    return ColourMasks(
        green=has_colour * evaluate_ramp(hue_deg, 50, 64) * evaluate_ramp(hue_deg, 190, 170),
        warm=has_colour * evaluate_ramp(hue_deg, 64, 50),
        dull=evaluate_ramp(saturation, 0.6, 0.45) * evaluate_ramp(value, 0.9, 0.75),
    )


def recolour_image(rgb: Floats, palette: Palette, generator: Generator) -> Floats:
    """Keep the shading, and replace the colour with a mottled tint."""
    uniform = generator.uniform
    mottling = max(0.0, uniform(-0.3, 1))
    hue_deg, saturation, gain = (uniform(*bounds) for bounds in palette)
    original_saturation = np.asarray(to_image(rgb).convert("HSV"), np.float32)[..., 1] / 255
    detail_gain = uniform(0, 2 * min(saturation, 0.5))
    saturation_detail = detail_gain * (original_saturation - original_saturation.mean())
    noises = [mottling * create_noise(int(generator.integers(6, 64)), generator) for _ in range(3)]
    hsv = np.dstack(
        [
            (hue_deg + 5 * noises[0] + uniform(-20, 20) * saturation_detail) / 360,
            saturation + 0.08 * noises[1] + saturation_detail,
            rgb @ LUMA_WEIGHTS * gain * (1 + 0.15 * noises[2]),
        ]
    )
    recoloured = Image.merge("HSV", to_image(hsv).split()).convert("RGB")
    return np.asarray(recoloured, np.float32) / 255


def create_noise(cell_count: int, generator: Generator) -> Floats:
    cells = Image.fromarray(generator.standard_normal((cell_count, cell_count), np.float32))
    return np.asarray(cells.resize((VIEW_SIZE, VIEW_SIZE)))


def blend_images(lower: Floats, upper: Floats, opacity: Floats) -> Floats:
    return lower + (upper - lower) * opacity[..., None]


def blur_mask(mask: Floats, radius: int) -> Floats:
    return np.asarray(to_image(mask).filter(ImageFilter.BoxBlur(radius)), np.float32) / 255


def evaluate_ramp(values: Floats, zero_at: float, one_at: float) -> Floats:
    return np.clip((values - zero_at) / (one_at - zero_at), 0, 1)


def to_image(values: Floats) -> Image.Image:
    return Image.fromarray((np.clip(values, 0, 1) * 255).astype(np.uint8))
