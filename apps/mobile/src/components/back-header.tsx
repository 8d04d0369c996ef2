import { BackHeader as BackHeaderView } from '@kalitka/ui';
import type { ComponentProps } from 'react';
import { useGoBack } from '@/navigation/use-go-back';

/** The header of a pushed screen, connected to the router. */
export function BackHeader(props: Omit<ComponentProps<typeof BackHeaderView>, 'onBack'>) {
  return <BackHeaderView {...props} onBack={useGoBack()} />;
}
