import { memoize } from 'es-toolkit';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { RgbImage } from './box-pixels.js';
import type { Classification } from './plant-classifier.js';

/** Leaves the other cores to requests and jobs. */
const INFERENCE_THREAD_COUNT = 2;

export interface InferenceRequest {
  modelPath: string;
  image: RgbImage;
}

export interface InferenceResult extends Omit<Classification, 'predictions'> {
  confidences: Float32Array;
}

const getSession = memoize((modelPath: string) =>
  InferenceSession.create(modelPath, {
    intraOpNumThreads: INFERENCE_THREAD_COUNT,
    // By default an idle inference thread busy-waits.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  }),
);

/** Runs in a worker thread, because `InferenceSession.run` blocks the thread that calls it. */
export default async function runInference({
  modelPath,
  image,
}: InferenceRequest): Promise<InferenceResult> {
  const session = await getSession(modelPath);
  const outputs = await session.run({
    image: new Tensor('uint8', image.data, [1, image.height, image.width, 3]),
  });
  return {
    confidences: outputs.confidences.data as Float32Array,
    healthyProbability: Number(outputs.healthy_probability.data[0]),
    nonPlantProbability: Number(outputs.non_plant_probability.data[0]),
    discolorationMap: {
      size: outputs.discoloration_map.dims[2],
      probabilities: outputs.discoloration_map.data as Float32Array,
    },
  };
}
