import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { radii } from '../theme/tokens';
import { Icon, type IconName } from './icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** Fills the circle with the tone's foreground colour, to stand out over an image. */
  isSolid?: boolean;
}

export function IconBadge({ icon, tone = 'accent', size = 44, isSolid = false }: IconBadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = colors[isSolid ? foreground : background];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={isSolid ? background : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
