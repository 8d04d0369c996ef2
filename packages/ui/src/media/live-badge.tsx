import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../primitives/text';
import { mediaColors } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';

interface LiveBadgeProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function LiveBadge({ label, style }: LiveBadgeProps) {
  return (
    <View style={[styles.badge, style]}>
      <View style={styles.dot} />
      <Text variant="overline" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: mediaColors.scrim,
  },
  dot: { width: 7, height: 7, borderRadius: radii.full, backgroundColor: mediaColors.live },
  label: { color: mediaColors.foreground },
});
