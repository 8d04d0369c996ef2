import { type ClipExport, useExportPagesInfiniteQuery } from '@kalitka/api-client';
import { EmptyState, Sheet } from '@kalitka/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/back-header';
import { PagedLogScreen } from '@/components/paged-log/paged-log-screen';
import { useDateFormat } from '@/i18n/use-date-format';
import { ExportPanel } from './export-panel';
import { ExportRow } from './export-row';
import { useClipFormat } from './use-clip-format';

export function ExportsScreen() {
  const { t } = useTranslation('clips');
  const { formatRelativeDateTime } = useDateFormat();
  const { formatSummary } = useClipFormat();
  const query = useExportPagesInfiniteQuery({});
  const [selectedExport, setSelectedExport] = useState<ClipExport | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openExport(clipExport: ClipExport) {
    setSelectedExport(clipExport);
    setIsSheetVisible(true);
  }

  return (
    <>
      <PagedLogScreen
        header={<BackHeader title={t('recent.title')} subtitle={t('recent.subtitle')} />}
        query={query}
        getTimestamp={(clipExport) => clipExport.createdAt}
        renderItem={(clipExport) => (
          <ExportRow
            clipExport={clipExport}
            title={clipExport.cameraName}
            subtitle={`${formatRelativeDateTime(clipExport.from)}\n${formatSummary(clipExport)}`}
            onPress={() => openExport(clipExport)}
          />
        )}
        hasThumbnails
        emptyState={
          <EmptyState
            icon="film-outline"
            title={t('recent.empty')}
            message={t('recent.emptyHint')}
            action={{ label: t('recent.openCameras'), onPress: () => router.dismissTo('/cameras') }}
          />
        }
      />
      {selectedExport && (
        <Sheet
          isVisible={isSheetVisible}
          title={selectedExport.cameraName}
          subtitle={formatRelativeDateTime(selectedExport.from)}
          onClose={() => setIsSheetVisible(false)}
        >
          <ExportPanel
            initialExport={selectedExport}
            shouldShareWhenReady={isSheetVisible && selectedExport.state === 'queued'}
            onRetried={setSelectedExport}
          />
        </Sheet>
      )}
    </>
  );
}
