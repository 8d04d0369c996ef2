import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../primitives/text';
import { type Tone, toneColors } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { radii, spacing } from '../theme/tokens';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone = 'neutral', style }: StatusPillProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      <Text variant="caption" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.full },
});
