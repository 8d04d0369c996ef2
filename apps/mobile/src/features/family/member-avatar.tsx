import { createThemedStyles, IconBadge, radii, Text } from '@kalitka/ui';
import { View } from 'react-native';

const MAX_INITIAL_COUNT = 2;

function getInitials(name: string) {
  const words = name.split(/\s+/, MAX_INITIAL_COUNT);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function MemberAvatar({ name }: { name: string | null }) {
  const styles = useStyles();
  if (!name) return <IconBadge icon="person-outline" tone="neutral" />;

  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="rowTitle" color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
}));
