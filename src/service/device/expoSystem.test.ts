import { addEventListener } from '@react-native-community/netinfo';
import { Alert } from 'react-native';
import { expoSystem } from './expoSystem';

it.each([
  ['Cancel', false],
  ['Delete', true],
])('resolves a confirmation answered with %s as %s', async (buttonText, expectedResult) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === buttonText).onPress(),
    );

  expect(
    await expoSystem.confirmAction({ title: 'Delete?', message: '', confirmLabel: 'Delete' }),
  ).toBe(expectedResult);
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
])('reports the network state %j as online: %s', (state, expectedIsOnline) => {
  jest.mocked(addEventListener).mockImplementationOnce((onChange) => onChange(state));
  const listener = jest.fn();

  expoSystem.subscribeToConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
