import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SheetProvider } from './sheets/sheet-provider';
import { type UiLabels, UiLabelsContext } from './ui-labels';

interface UiProviderProps {
  labels: UiLabels;
  /** Hides open sheets while true. A native modal would cover a screen pushed after it opened. */
  areSheetsSuspended?: boolean;
  children: ReactNode;
}

export function UiProvider({ labels, areSheetsSuspended = false, children }: UiProviderProps) {
  return (
    <UiLabelsContext value={labels}>
      <KeyboardProvider>
        <SheetProvider isSuspended={areSheetsSuspended}>{children}</SheetProvider>
      </KeyboardProvider>
    </UiLabelsContext>
  );
}
