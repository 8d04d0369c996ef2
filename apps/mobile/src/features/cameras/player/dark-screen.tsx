import { Screen, ThemeProvider } from '@kalitka/ui';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface DarkScreenProps {
  header: ReactNode;
  /** Hides the header and the status bar, and extends the content under the safe areas. */
  isFullScreen?: boolean;
  children: ReactNode;
}

export function DarkScreen({ header, isFullScreen = false, children }: DarkScreenProps) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider colorScheme="dark">
      {isFocused && <StatusBar style="light" hidden={isFullScreen} />}
      <Screen
        isScrollable={false}
        header={!isFullScreen && header}
        style={isFullScreen && styles.fullScreen}
      >
        {children}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fullScreen: { paddingTop: 0, paddingRight: 0, paddingLeft: 0 },
});
