import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme-provider';
import { radii } from '../theme/tokens';
import { IconBadge } from './icon-badge';
import { Text } from './text';

const MAX_INITIAL_COUNT = 2;

const SIZES = {
  regular: { diameter: 44, textVariant: 'rowTitle' },
  large: { diameter: 56, textVariant: 'heading' },
} as const;

function getInitials(name: string) {
  const words = name.split(/\s+/, MAX_INITIAL_COUNT);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  name: string | null;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, size = 'regular' }: AvatarProps) {
  const styles = useStyles();
  const { diameter, textVariant } = SIZES[size];
  if (!name) return <IconBadge icon="person-outline" tone="neutral" size={diameter} />;

  return (
    <View aria-hidden style={[styles.avatar, { width: diameter, height: diameter }]}>
      <Text variant={textVariant} color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
}));
