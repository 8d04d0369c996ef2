import { type Address, type PassState, usePassPagesInfiniteQuery } from '@kalitka/api-client';
import { ChipGroup, EmptyState } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedLogScreen } from '@/components/paged-log/paged-log-screen';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { RequireHolder } from '@/features/addresses/require-holder';
import { useDateFormat } from '@/i18n/use-date-format';
import { NewPassButton } from './new-pass-button';
import { PassRow } from './pass-row';

const PASS_STATES: PassState[] = ['active', 'expired', 'revoked'];

export function PassesScreen() {
  const { t } = useTranslation('passes');
  return (
    <RequireHolder title={t('title')}>{(address) => <PassList address={address} />}</RequireHolder>
  );
}

function PassList({ address }: { address: Address }) {
  const { t } = useTranslation('passes');
  const { formatInlineDay } = useDateFormat();
  const [state, setState] = useState<PassState>('active');
  const query = usePassPagesInfiniteQuery({ addressId: address.id, state });

  return (
    <PagedLogScreen
      header={<AddressBackHeader title={t('title')} address={address} />}
      filters={
        <ChipGroup
          aria-label={t('filterLabel')}
          options={PASS_STATES.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={state}
          onChange={setState}
        />
      }
      footer={<NewPassButton />}
      query={query}
      getTimestamp={(pass) => pass.createdAt}
      formatDayTitle={(createdAt) => t('createdOn', { day: formatInlineDay(createdAt) })}
      renderItem={(pass) => <PassRow pass={pass} />}
      emptyState={
        <EmptyState
          icon="ticket-outline"
          title={t(`empty.${state}.title`)}
          message={t(`empty.${state}.message`)}
        />
      }
    />
  );
}
