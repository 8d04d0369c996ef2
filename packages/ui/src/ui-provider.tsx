import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SheetProvider } from './sheets/sheet-provider';
import { type UiLabels, UiLabelsContext } from './ui-labels';

interface UiProviderProps {
  labels: UiLabels;
  children: ReactNode;
}

export function UiProvider({ labels, children }: UiProviderProps) {
  return (
    <UiLabelsContext value={labels}>
      <KeyboardProvider>
        <SheetProvider>{children}</SheetProvider>
      </KeyboardProvider>
    </UiLabelsContext>
  );
}
