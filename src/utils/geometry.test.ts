import * as fc from 'fast-check';
import { createBoxFromCorners, placeAroundBox } from './geometry';

const fraction = fc.double({ min: 0, max: 1, noNaN: true });
const point = fc.record({ x: fraction, y: fraction });
const aspectRatio = fc.double({ min: 0.3, max: 3, noNaN: true });

it('covers the canvas for any box and any shapes of photo and canvas', () => {
  fc.assert(
    fc.property(
      point,
      point,
      aspectRatio,
      aspectRatio,
      (anchor, corner, photoRatio, canvasRatio) => {
        const { centerX, centerY, width } = placeAroundBox(
          { width: photoRatio, height: 1 },
          createBoxFromCorners(anchor, corner),
          canvasRatio,
        );
        const height = (width * canvasRatio) / photoRatio;

        const widestGap = Math.max(
          centerX - width / 2,
          1 - centerX - width / 2,
          centerY - height / 2,
          1 - centerY - height / 2,
        );
        expect(widestGap).toBeLessThan(1e-9);
      },
    ),
    { seed: 1 },
  );
});
