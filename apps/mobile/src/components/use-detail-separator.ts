import { useIsNarrowLayout } from '@kalitka/ui';

/** Returns a comma in a narrow layout, where a row's details wrap and a dot would end the line. */
export function useDetailSeparator(): string {
  return useIsNarrowLayout() ? ', ' : ' · ';
}
