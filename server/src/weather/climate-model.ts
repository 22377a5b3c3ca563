import { readFile } from 'node:fs/promises';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { clamp } from 'es-toolkit';
import { CELL_COUNT, getCellIndex, type Coordinates } from './climate-grid.js';

export const CLIMATE_MODEL_URL = new URL('../../data/climate-model.bin.br', import.meta.url);

const MONTH_COUNT = 12;
const RECORD_LENGTH = 3 * MONTH_COUNT;
const LOWEST_TEMPERATURE_C = -75;
const TEMPERATURE_STEP_C = 0.5;
// Rainfall is stored as a square root, which keeps dry months precise and reaches 1,806 mm.
const RAINFALL_ROOT_SCALE = 6;
const SEA_OFFSET = -1;

/** Twelve values each, from January. */
export interface MonthlyNormals {
  minimumC: number[];
  maximumC: number[];
  rainfallMm: number[];
}

export function encodeNormals({ minimumC, maximumC, rainfallMm }: MonthlyNormals): Uint8Array {
  const values = [
    ...[...minimumC, ...maximumC].map(
      (value) => (value - LOWEST_TEMPERATURE_C) / TEMPERATURE_STEP_C,
    ),
    ...rainfallMm.map((value) => Math.sqrt(value) * RAINFALL_ROOT_SCALE),
  ];
  return Uint8Array.from(values, (value) => clamp(Math.round(value), 0, 255));
}

export function decodeNormals(record: Uint8Array): MonthlyNormals {
  const bytes = [...record];
  const decodeTemperature = (byte: number): number =>
    LOWEST_TEMPERATURE_C + byte * TEMPERATURE_STEP_C;
  return {
    minimumC: bytes.slice(0, MONTH_COUNT).map(decodeTemperature),
    maximumC: bytes.slice(MONTH_COUNT, 2 * MONTH_COUNT).map(decodeTemperature),
    rainfallMm: bytes.slice(2 * MONTH_COUNT).map((byte) => (byte / RAINFALL_ROOT_SCALE) ** 2),
  };
}

/**
 * Builds the model file: `landMask` (one byte a cell, 1 for land), then a record for each land
 * cell. A record is stored as its difference from the previous one, which compresses far better.
 */
export function serialiseClimateModel(landMask: Uint8Array, records: Uint8Array[]): Buffer {
  const bytes = Buffer.concat(records);
  const differences = bytes.map((byte, index) => byte - (bytes[index - RECORD_LENGTH] ?? 0));
  return brotliCompressSync(Buffer.concat([landMask, differences]));
}

export class ClimateModel {
  private readonly records: Uint8Array;
  private readonly recordOffsets = new Int32Array(CELL_COUNT).fill(SEA_OFFSET);

  /** `file` is the output of `serialiseClimateModel`. */
  constructor(file: Buffer) {
    const content = brotliDecompressSync(file);

    const records = content.subarray(CELL_COUNT);
    for (let index = RECORD_LENGTH; index < records.length; index++) {
      records[index] += records[index - RECORD_LENGTH];
    }
    this.records = records;

    let nextOffset = 0;
    for (let cellIndex = 0; cellIndex < CELL_COUNT; cellIndex++) {
      if (content[cellIndex] === 0) continue;
      this.recordOffsets[cellIndex] = nextOffset;
      nextOffset += RECORD_LENGTH;
    }
  }

  /** Returns null at sea. */
  findNormals(location: Coordinates): MonthlyNormals | null {
    const offset = this.recordOffsets[getCellIndex(location)];
    if (offset === SEA_OFFSET) return null;
    return decodeNormals(this.records.subarray(offset, offset + RECORD_LENGTH));
  }
}

export async function readClimateModel(): Promise<ClimateModel> {
  return new ClimateModel(await readFile(CLIMATE_MODEL_URL));
}
