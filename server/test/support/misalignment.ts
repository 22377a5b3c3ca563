import { getResidual } from '../../src/alignment/fit-similarity-transform.js';
import {
  transformPoint,
  type SimilarityTransform,
} from '../../src/alignment/similarity-transform.js';

const CORNERS = [-0.5, 0.5].flatMap((x) => [-0.375, 0.375].map((y) => ({ x, y })));

/** Returns the largest distance, in long edges, between two transforms of a 4:3 photo's corners. */
export function measureMisalignment(
  first: SimilarityTransform,
  second: SimilarityTransform,
): number {
  return Math.max(
    ...CORNERS.map((source) =>
      getResidual({ source, target: transformPoint(source, first) }, second),
    ),
  );
}
