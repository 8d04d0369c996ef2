import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme-provider';
import { SCREEN_MARGIN, spacing } from '../theme/tokens';
import { FooterFade } from './footer-fade';
import { HeaderDivider, useScrollState } from './header-divider';
import { PullToRefresh } from './pull-to-refresh';
import { useListContentStyle } from './use-list-content-style';

/** Space kept under the caret of the focused input, enough for the field's error message. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom edge, and above the keyboard while that is open. */
  footer?: ReactNode;
  onRefresh?(): unknown;
  /** When false, `children` fill the screen without padding, as a virtualised list requires. */
  isScrollable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  onRefresh,
  isScrollable = true,
  style,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useListContentStyle();
  const { isScrolled, onScroll } = useScrollState();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding, style]}>
      {header}
      {isScrollable && isScrolled && <HeaderDivider />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          style={styles.body}
          contentContainerStyle={[styles.scrollContent, contentPadding]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { marginBottom: insets.bottom }]}
          >
            <FooterFade color="background" />
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
