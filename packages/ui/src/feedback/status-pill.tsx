import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/text';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { radii, spacing } from '../theme/tokens';

interface StatusPillProps {
  label: string;
  tone?: Tone;
}

export function StatusPill({ label, tone = 'neutral' }: StatusPillProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Text variant="caption" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.full },
});
