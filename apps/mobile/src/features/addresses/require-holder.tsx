import { EmptyState, Screen } from '@kalitka/ui';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/back-header';
import { RequireAddress } from './require-address';

/** `RequireAddress` for a screen that a family member can reach only through a link. */
export function RequireHolder({ title, children }: ComponentProps<typeof RequireAddress>) {
  return (
    <RequireAddress title={title}>
      {(address) =>
        address.role === 'holder' ? children(address) : <HolderOnlyScreen title={title} />
      }
    </RequireAddress>
  );
}

function HolderOnlyScreen({ title }: { title: string }) {
  const { t } = useTranslation('addresses');
  return (
    <Screen header={<BackHeader title={title} />}>
      <EmptyState
        icon="lock-closed-outline"
        tone="neutral"
        title={t('holderOnly.title')}
        message={t('holderOnly.message')}
      />
    </Screen>
  );
}
