import { BackHeader as BackHeaderView } from '@kalitka/ui';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';

/** Falls back to Home when a link opened the screen with no history. */
function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The header of a pushed screen, connected to the router. */
export function BackHeader(props: Omit<ComponentProps<typeof BackHeaderView>, 'onBack'>) {
  return <BackHeaderView {...props} onBack={navigateBack} />;
}
