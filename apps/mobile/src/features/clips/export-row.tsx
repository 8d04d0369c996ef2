import type { ClipExport } from '@kalitka/api-client';
import { ListRow, RowThumbnail, StatusPill, type Tone } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';

const MIN_TEXT_WIDTH = 128;

const STATE_TONES: Record<ClipExport['state'], Tone> = {
  queued: 'info',
  ready: 'success',
  failed: 'danger',
  expired: 'neutral',
};

interface ExportRowProps {
  clipExport: ClipExport;
  title: string;
  subtitle: string;
  onPress?(): void;
}

export function ExportRow({ clipExport, ...rowProps }: ExportRowProps) {
  const { t } = useTranslation('clips');
  const { state, snapshotUrl } = clipExport;
  return (
    <ListRow
      {...rowProps}
      minTextWidth={MIN_TEXT_WIDTH}
      leading={
        <RowThumbnail
          uri={snapshotUrl}
          isDimmed={state === 'expired'}
          placeholderIcon="film-outline"
        />
      }
      trailing={<StatusPill label={t(`states.${state}`)} tone={STATE_TONES[state]} />}
    />
  );
}
