import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterFade } from '../layout/footer-fade';
import { HeaderDivider, useScrollState } from '../layout/header-divider';
import { TitleBlock } from '../layout/title-block';
import { createThemedStyles } from '../theme/theme-provider';
import { radii, SCREEN_MARGIN, spacing } from '../theme/tokens';
import { useUiLabels } from '../ui-labels';
import { SheetProvider, useIsSheetPresented } from './sheet-provider';
import { useSheetMotion } from './use-sheet-motion';

const MAX_PANEL_WIDTH = 520;

interface SheetProps {
  isVisible: boolean;
  /** Called on a backdrop press, a downward drag, Android's back button and VoiceOver's escape. */
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Stays visible under the scrolling `children`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet. Sibling sheets open one at a time; to stack two, render one inside the other. */
export function Sheet(props: SheetProps) {
  const isPresented = useIsSheetPresented(props.isVisible);
  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <SheetProvider>
          <SheetContent {...props} />
        </SheetProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetContent({ isVisible, onClose, title, subtitle, footer, children }: SheetProps) {
  const styles = useStyles();
  const labels = useUiLabels();
  const insets = useSafeAreaInsets();
  const { dragGesture, backdropStyle, panelStyle } = useSheetMotion(isVisible, onClose);
  const { isScrolled, onScroll } = useScrollState();
  const panelInsets = {
    marginTop: insets.top + spacing.xxl,
    paddingBottom: insets.bottom + spacing.xs,
  };

  return (
    <View
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[styles.fill, !isVisible && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable role="button" aria-label={labels.close} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.container}
      >
        <Animated.View style={[styles.panel, panelInsets, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.dragHandle} />
              <TitleBlock title={title} subtitle={subtitle} />
            </View>
          </GestureDetector>
          {isScrolled && <HeaderDivider />}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onScroll={onScroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={styles.footer}>
              <FooterFade color="surface" />
              {footer}
            </View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  dragHandle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.controlTrack,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
