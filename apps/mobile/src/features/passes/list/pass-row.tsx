import type { GuestPass } from '@kalitka/api-client';
import { ListRow } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDetailSeparator } from '@/components/use-detail-separator';
import { useDateFormat } from '@/i18n/use-date-format';
import { getPassHref } from '@/navigation/hrefs';
import { isAwaitingOperator, usePassStatus } from '../pass-status';
import { PassStatusPill } from '../pass-status-pill';

const MIN_TEXT_WIDTH = 128;

export function PassRow({ pass }: { pass: GuestPass }) {
  const { t } = useTranslation('passes');
  const { formatInlineDateTime, formatTimeOrDate } = useDateFormat();
  const separator = useDetailSeparator();
  const status = usePassStatus(pass);
  const hasPill = status === 'scheduled' || isAwaitingOperator(status);

  function describeValidity() {
    if (pass.revokedAt) return t('row.revoked', { time: formatInlineDateTime(pass.revokedAt) });
    if (status === 'expired') return t('row.expired', { time: formatInlineDateTime(pass.validTo) });
    if (status === 'scheduled') return t('row.from', { time: formatTimeOrDate(pass.validFrom) });
    return t('row.until', { time: formatTimeOrDate(pass.validTo) });
  }

  return (
    <ListRow
      icon={pass.type === 'door' ? 'keypad-outline' : 'car-outline'}
      iconTone={pass.state === 'active' ? 'accent' : 'neutral'}
      title={pass.guestName}
      subtitle={[t(`types.${pass.type}`), describeValidity()].join(separator)}
      minTextWidth={MIN_TEXT_WIDTH}
      trailing={hasPill && <PassStatusPill status={status} />}
      onPress={() => router.navigate(getPassHref(pass.id))}
    />
  );
}
