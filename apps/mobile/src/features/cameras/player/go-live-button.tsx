import { Button } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import type { Playback } from './use-playback';

export function GoLiveButton({ playback }: { playback: Playback }) {
  const { t } = useTranslation('cameras');
  if (playback.isLive && !playback.isPaused) return null;

  return (
    <Button
      label={t('controls.goLive')}
      variant="secondary"
      size="compact"
      isDisabled={!playback.isEnabled}
      onPress={playback.goLive}
    />
  );
}
