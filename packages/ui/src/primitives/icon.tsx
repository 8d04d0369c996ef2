import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The enclosing control provides the accessible name. */
export function Icon({ name, size = 20, color = 'textPrimary', style }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
