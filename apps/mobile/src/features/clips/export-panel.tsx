import type { ClipExport } from '@kalitka/api-client';
import { Banner } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useDateFormat } from '@/i18n/use-date-format';
import { ExportFileActions } from './export-file-actions';
import { ExportRetryButton } from './export-retry-button';
import { ExportRow } from './export-row';
import { useClipFormat } from './use-clip-format';
import { useLiveExport } from './use-live-export';

interface ExportPanelProps {
  initialExport: ClipExport;
  shouldShareWhenReady: boolean;
  onRetried(newExport: ClipExport): void;
}

/** An export's current state, with the actions that the state allows. */
export function ExportPanel({ initialExport, shouldShareWhenReady, onRetried }: ExportPanelProps) {
  const { t } = useTranslation(['clips', 'common']);
  const { formatInlineDateTime } = useDateFormat();
  const { formatLength, formatSummary } = useClipFormat();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const clipExport = useLiveExport(initialExport);
  const { state, expiresAt, failureReason, missingSeconds } = clipExport;

  return (
    <>
      <ExportRow
        clipExport={clipExport}
        title={formatSummary(clipExport)}
        subtitle={t(`stateHints.${state}`, { time: expiresAt && formatInlineDateTime(expiresAt) })}
      />
      {state === 'ready' && missingSeconds ? (
        <Banner
          title={t('gap.title', { length: formatLength(missingSeconds) })}
          message={t('gap.message')}
        />
      ) : null}
      {failureReason && <Banner tone="danger" title={t(`failures.${failureReason}`)} />}
      {!isOnline && <Banner icon="cloud-offline-outline" title={t('common:offline.required')} />}
      {state === 'failed' || state === 'expired' ? (
        <ExportRetryButton clipExport={clipExport} onCreated={onRetried} />
      ) : (
        <ExportFileActions
          key={clipExport.id}
          clipExport={clipExport}
          shouldShareWhenReady={shouldShareWhenReady && isScreenVisible}
        />
      )}
    </>
  );
}
