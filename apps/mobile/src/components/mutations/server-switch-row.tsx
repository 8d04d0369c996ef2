import { SwitchRow } from '@kalitka/ui';
import { type ComponentProps, startTransition, useOptimistic } from 'react';
import { useIsOnline } from '@/connectivity/use-is-online';
import { showErrorToast } from '../toast';

interface ServerSwitchRowProps
  extends Pick<ComponentProps<typeof SwitchRow>, 'icon' | 'subtitle' | 'title' | 'value'> {
  /** Must resolve after the cache holds the new value. */
  saveValue(value: boolean): Promise<unknown>;
}

/** A switch for a value on the server. It updates optimistically and reverts on failure. */
export function ServerSwitchRow({ value, saveValue, ...rowProps }: ServerSwitchRowProps) {
  const isOnline = useIsOnline();
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function handleChange(newValue: boolean) {
    startTransition(async () => {
      setOptimisticValue(newValue);
      await saveValue(newValue).catch(showErrorToast);
    });
  }

  return (
    <SwitchRow
      {...rowProps}
      value={optimisticValue}
      isDisabled={!isOnline}
      onValueChange={handleChange}
    />
  );
}
