import { memoize } from 'es-toolkit';
import { InferenceSession, Tensor } from 'onnxruntime-node';

/** Leaves the other cores to requests and jobs. */
const INFERENCE_THREAD_COUNT = 2;

export interface InferenceRequest {
  modelPath: string;
  /** A square RGB image. */
  pixels: Uint8Array;
  sizePx: number;
}

export interface InferenceResult {
  confidences: Float32Array;
  healthyProbability: number;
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
  pixels,
  sizePx,
}: InferenceRequest): Promise<InferenceResult> {
  const session = await getSession(modelPath);
  const outputs = await session.run({ image: new Tensor('uint8', pixels, [1, sizePx, sizePx, 3]) });
  return {
    confidences: outputs.confidences.data as Float32Array,
    healthyProbability: Number(outputs.healthy_probability.data[0]),
  };
}
