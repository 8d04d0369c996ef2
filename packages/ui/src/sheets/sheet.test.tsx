import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { UiLabels } from '../ui-labels';
import { UiProvider } from '../ui-provider';
import { Sheet } from './sheet';

// Animations use real timers, which can exceed the default of 1 s on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

const insets = { top: 0, right: 0, bottom: 0, left: 0 };
const labels: UiLabels = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
};

interface SiblingSheetsProps {
  visibleTitle: 'First' | 'Second';
  isFirstMounted?: boolean;
  onClose?(): void;
}

function SiblingSheets({
  visibleTitle,
  isFirstMounted = true,
  onClose = jest.fn(),
}: SiblingSheetsProps) {
  return (
    <SafeAreaInsetsContext value={insets}>
      <UiProvider labels={labels}>
        {isFirstMounted && (
          <Sheet title="First" isVisible={visibleTitle === 'First'} onClose={onClose} />
        )}
        <Sheet title="Second" isVisible={visibleTitle === 'Second'} onClose={onClose} />
      </UiProvider>
    </SafeAreaInsetsContext>
  );
}

it('calls onClose when the backdrop is pressed', async () => {
  const onClose = jest.fn();
  render(<SiblingSheets visibleTitle="First" onClose={onClose} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('opens a sheet only after its sibling has finished closing', async () => {
  render(<SiblingSheets visibleTitle="First" />);

  screen.rerender(<SiblingSheets visibleTitle="Second" />);

  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

it('opens a sheet after its sibling unmounts while open', () => {
  render(<SiblingSheets visibleTitle="First" />);

  screen.rerender(<SiblingSheets visibleTitle="Second" isFirstMounted={false} />);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
