import { act, render } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable } from 'react-native-reanimated';
import { BoxEditor } from './BoxEditor';

it.each([
  [
    'moves the box from inside',
    [200, 200],
    [250, 150],
    { x: 0.375, y: 0.125, width: 0.5, height: 0.5 },
  ],
  [
    'stops at the edge of the photo',
    [200, 200],
    [900, 200],
    { x: 0.5, y: 0.25, width: 0.5, height: 0.5 },
  ],
  [
    'resizes from a corner',
    [305, 295],
    [400, 200],
    { x: 0.25, y: 0.25, width: 0.75, height: 0.25 },
  ],
  ['draws a new box from outside', [50, 50], [0, 0], { x: 0, y: 0, width: 0.125, height: 0.125 }],
])('%s', (_description, [fromX, fromY], [x, y], expectedBox) => {
  const box = makeMutable({ x: 0.25, y: 0.25, width: 0.5, height: 0.5 });
  render(<BoxEditor box={box} size={{ width: 400, height: 400 }} />);

  act(() =>
    fireGestureHandler(getByGestureTestId('box-drag'), [
      { state: State.BEGAN, x: fromX, y: fromY },
      { state: State.ACTIVE, x: fromX, y: fromY },
      { x, y },
      { state: State.END, x, y },
    ]),
  );

  expect(box.get()).toEqual(expectedBox);
});
