import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/theme-provider';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  /** When it returns a promise, the spinner stays until the promise settles. */
  onRefresh(): unknown;
}

export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  // On Android, ScrollView injects `style` and `children`, so `controlProps` must be forwarded.
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
