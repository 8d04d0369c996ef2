import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './button';

it('ignores a second press while loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Open" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  screen.rerender(<Button label="Open" onPress={onPress} isLoading />);

  await userEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('reports the busy state to screen readers while loading', () => {
  render(<Button label="Open" onPress={jest.fn()} isLoading />);

  expect(screen.getByRole('button', { name: 'Open' })).toBeBusy();
});

it('ignores a press while disabled', async () => {
  const onPress = jest.fn();
  render(<Button label="Open" onPress={onPress} isDisabled />);

  await userEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(onPress).not.toHaveBeenCalled();
});
