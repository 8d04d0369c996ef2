import {
  type GuestPass,
  type PassUse,
  type PassUseKind,
  usePassUsePagesInfiniteQuery,
} from '@kalitka/api-client';
import { type IconName, ListCard, ListRow, SkeletonList } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { ShowEarlierButton } from '@/components/paged-log/show-earlier-button';
import { QueryContent } from '@/components/queries/query-content';
import { useDateFormat } from '@/i18n/use-date-format';

const USE_ICONS: Record<PassUseKind, IconName> = {
  door_opened: 'lock-open-outline',
  barrier_opened: 'car-outline',
  drove_in: 'enter-outline',
  drove_out: 'exit-outline',
};

export function PassUses({ pass }: { pass: GuestPass }) {
  const { t } = useTranslation('passes');
  if (pass.useCount > 0) return <PassUseList passId={pass.id} />;

  const isActive = pass.state === 'active';
  return (
    <ListCard>
      <ListRow
        icon="time-outline"
        iconTone="neutral"
        title={t(isActive ? 'uses.notYetUsed' : 'uses.neverUsed')}
        subtitle={isActive ? t('uses.arrivalHint') : undefined}
      />
    </ListCard>
  );
}

function PassUseList({ passId }: { passId: string }) {
  const query = usePassUsePagesInfiniteQuery({ passId });
  return (
    <QueryContent query={query} skeleton={<SkeletonList rowCount={1} />}>
      {({ pages }) => (
        <>
          <ListCard>
            {pages
              .flatMap((page) => page.items)
              .map((passUse) => (
                <PassUseRow key={passUse.id} passUse={passUse} />
              ))}
          </ListCard>
          <ShowEarlierButton query={query} />
        </>
      )}
    </QueryContent>
  );
}

function PassUseRow({ passUse }: { passUse: PassUse }) {
  const { t } = useTranslation('passes');
  const { formatRelativeDateTime } = useDateFormat();
  return (
    <ListRow
      icon={USE_ICONS[passUse.kind]}
      title={t(`uses.kinds.${passUse.kind}`)}
      subtitle={`${formatRelativeDateTime(passUse.at)} · ${passUse.doorName}`}
    />
  );
}
