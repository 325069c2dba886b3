import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Pending } from '../remote/Pending';

afterEach(() => jest.useRealTimers());

it('offers Retry after a failure', () => {
  const refetch = jest.fn();
  render(<Pending on={{ error: new Error(), refetch }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalled();
});

it('does not show a skeleton for ever', () => {
  jest.useFakeTimers();
  render(<Pending />);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(15_000));

  expect(screen.getByText(/not answering/)).toBeOnTheScreen();
});
