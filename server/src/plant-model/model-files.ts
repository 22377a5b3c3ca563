import { access, readFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../config/startup-error.js';

const MODEL_FILENAME = 'plant-model.onnx';
const LABELS_FILENAME = 'labels.txt';

export interface ModelFiles {
  modelPath: string;
  /** The scientific name of each element of the model's `confidences` output. */
  labels: string[];
}

export async function readModelFiles(directory: string): Promise<ModelFiles> {
  const modelPath = path.join(directory, MODEL_FILENAME);
  try {
    await access(modelPath);
    const labelsText = await readFile(path.join(directory, LABELS_FILENAME), 'utf8');
    return { modelPath, labels: labelsText.trim().split(/\r?\n/) };
  } catch (cause) {
    throw new StartupError(
      `PLANT_MODEL_DIRECTORY must contain ${MODEL_FILENAME} and ${LABELS_FILENAME}, received ${directory}`,
      { cause },
    );
  }
}
