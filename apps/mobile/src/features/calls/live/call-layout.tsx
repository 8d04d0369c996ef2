import { createThemedStyles, SCREEN_MARGIN } from '@kalitka/ui';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCallDimensions } from './use-call-dimensions';

const BACKDROP_BLUR_RADIUS = 60;
/** The Open button plus a caption. Reserving it keeps the picture's size when the call ends. */
const CONTROLS_BASE_HEIGHT = 86;

interface CallLayoutProps {
  snapshotUrl: string | null;
  header: ReactNode;
  picture: ReactNode;
  notices: ReactNode;
  /** The controls, or the outcome that replaces them. */
  children: ReactNode;
}

export function CallLayout({ snapshotUrl, header, picture, notices, children }: CallLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gap, padding, buttonSize, isLandscape } = useCallDimensions();
  const contentSpacing = {
    gap,
    paddingTop: insets.top + padding,
    paddingBottom: insets.bottom + padding,
    paddingHorizontal: Math.max(insets.left, insets.right, SCREEN_MARGIN),
  };
  const controlsSpacing = { gap, minHeight: CONTROLS_BASE_HEIGHT + gap + buttonSize };

  return (
    // `tabIndex` gives the initial keyboard focus to the screen rather than to its first button.
    <View testID="call-screen" aria-modal tabIndex={-1} style={styles.screen}>
      <Image source={snapshotUrl} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      <View style={[styles.content, isLandscape && styles.landscapeContent, contentSpacing]}>
        {!isLandscape && header}
        {picture}
        <ScrollView
          alwaysBounceVertical={false}
          style={isLandscape ? styles.content : styles.portraitPanel}
          contentContainerStyle={[styles.panelContent, { gap }]}
        >
          {isLandscape && header}
          {notices}
          <View style={[styles.controls, controlsSpacing]}>{children}</View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.background,
  },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.2 },
  content: { flex: 1 },
  landscapeContent: { flexDirection: 'row' },
  portraitPanel: { flexGrow: 0 },
  panelContent: { flexGrow: 1, justifyContent: 'center' },
  controls: { justifyContent: 'center' },
}));
