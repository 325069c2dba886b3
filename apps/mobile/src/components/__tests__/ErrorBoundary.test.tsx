import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../ErrorBoundary';

it('offers a way back after a crash', () => {
  let isBroken = true;
  function Screen() {
    if (isBroken) throw new Error('Broken on purpose');
    return <Text>Working</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<Screen />, { wrapper: ErrorBoundary });

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Working')).toBeOnTheScreen();
});
