import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme-provider';
import { spacing } from '../theme/tokens';

/** A child of a fixed footer. Fades the scrolling content above the footer into `color`. */
export function FooterFade({ color }: { color: 'background' | 'surface' }) {
  const hexColor = useTheme().colors[color];
  return <LinearGradient colors={[`${hexColor}00`, hexColor]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    right: 0,
    left: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
