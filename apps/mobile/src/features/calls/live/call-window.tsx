import { ThemeProvider } from '@kalitka/ui';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** An always-dark window above every screen and sheet. Android's back button does not close it. */
export function CallWindow({ children }: { children: ReactNode }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <ThemeProvider colorScheme="dark">
      <StatusBar style="light" />
      {children}
    </ThemeProvider>
  );

  // iOS refuses to present a modal while another one, such as a sheet, is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal statusBarTranslucent navigationBarTranslucent>
      {content}
    </Modal>
  );
}
