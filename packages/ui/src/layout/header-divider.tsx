import { useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { createThemedStyles } from '../theme/theme-provider';

/** Tracks whether the scroll view that receives `onScroll` has a positive offset. */
export function useScrollState() {
  const [isScrolled, setIsScrolled] = useState(false);
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setIsScrolled(nativeEvent.contentOffset.y > 0);
  return { isScrolled, onScroll };
}

/** Separates a fixed header from the content that has scrolled under it. Takes no layout height. */
export function HeaderDivider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { zIndex: 1, height: 1, marginBottom: -1, backgroundColor: colors.border },
}));
