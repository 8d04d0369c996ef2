import { useTranslation } from 'react-i18next';
import type { Playback } from '../player/use-playback';
import { TextControl } from './text-control';

export function RateControl({ playback }: { playback: Playback }) {
  const { t } = useTranslation('cameras');
  const rate = playback.isLive ? 1 : playback.rate;
  return (
    <TextControl
      label={t('controls.rate', { rate })}
      aria-label={t('controls.rateLabel', { rate })}
      isDisabled={playback.isLive}
      onPress={playback.selectNextRate}
    />
  );
}
