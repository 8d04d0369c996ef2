import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { radii } from '../theme/tokens';
import { Icon, type IconName } from './icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'accent', size = 44 }: IconBadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
