import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/text';
import { mediaColors } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';

export function LiveBadge({ label }: { label: string }) {
  return (
    <View style={styles.badge}>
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
