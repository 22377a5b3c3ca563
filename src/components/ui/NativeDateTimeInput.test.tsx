import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimeInput } from './NativeDateTimeInput';

it("passes on the date chosen in the platform's picker", async () => {
  const onChange = jest.fn();
  render(
    <NativeDateTimeInput
      label="From"
      mode="date"
      value={new Date(2026, 5, 1)}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByLabelText(/^From/));
  fireEvent(screen.getByLabelText('From'), 'valueChange', {}, new Date(2026, 5, 9));

  expect(onChange).toHaveBeenCalledWith(new Date(2026, 5, 9));
});
