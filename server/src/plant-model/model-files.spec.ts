import { expect, it } from 'vitest';
import { readModelFiles } from './model-files.js';

it('names the setting when its directory has no model', async () => {
  await expect(readModelFiles('no-such-directory')).rejects.toThrow(
    'PLANT_MODEL_DIRECTORY must contain plant-model.onnx and labels.txt, received no-such-directory',
  );
});
