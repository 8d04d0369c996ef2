import type { ClipExport } from '@kalitka/api-client';
import { Banner, Button, ProgressBar, spacing, Text } from '@kalitka/ui';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useExportFile } from './use-export-file';

interface ExportFileActionsProps {
  clipExport: ClipExport;
  /** Opens the share sheet once, the first time this is true while the export is ready. */
  shouldShareWhenReady: boolean;
}

export function ExportFileActions({ clipExport, shouldShareWhenReady }: ExportFileActionsProps) {
  const { t } = useTranslation(['clips', 'common']);
  const isOnline = useIsOnline();
  const { pendingAction, downloadProgress, result, runAction } = useExportFile(clipExport);
  const isAvailable = isOnline && clipExport.state === 'ready';
  const hasSharedAutomatically = useRef(false);
  const shareFile = useEffectEvent(() => runAction('share'));

  useEffect(() => {
    if (!isAvailable || !shouldShareWhenReady || hasSharedAutomatically.current) return;
    hasSharedAutomatically.current = true;
    shareFile();
  }, [isAvailable, shouldShareWhenReady]);

  return (
    <>
      {downloadProgress !== null && (
        <View style={styles.progress}>
          <ProgressBar progress={downloadProgress} aria-label={t('file.progressLabel')} />
          <Text variant="detail" color="textSecondary" isTabular>
            {t('file.progress', { percent: Math.round(downloadProgress * 100) })}
          </Text>
        </View>
      )}
      {result === 'saved' && (
        <Banner tone="success" icon="checkmark-circle-outline" title={t('file.saved')} />
      )}
      {result === 'failed' && (
        <Banner tone="danger" title={t('file.failed')} message={t('file.failedHint')} />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('common:actions.save')}
          icon="download-outline"
          variant="secondary"
          isLoading={pendingAction === 'save'}
          isDisabled={!isAvailable || pendingAction === 'share'}
          onPress={() => runAction('save')}
          style={styles.button}
        />
        <Button
          label={t('common:actions.share')}
          icon="share-outline"
          isLoading={pendingAction === 'share' || clipExport.state === 'queued'}
          isDisabled={!isAvailable || pendingAction === 'save'}
          onPress={() => runAction('share')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '47%' },
});
