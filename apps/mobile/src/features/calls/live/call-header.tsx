import type { Call } from '@kalitka/api-client';
import { Text } from '@kalitka/ui';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration } from '@/i18n/format-duration';
import { useCallAddressLine } from '../use-call-address-line';
import type { CallPhase } from './use-call-lifecycle';

/** A longer door name takes a smaller size, to leave the screen to the visitor's picture. */
const MAX_TITLE_LENGTH = 18;

interface CallHeaderProps {
  call: Call;
  phase: CallPhase;
  isConnecting: boolean;
}

export function CallHeader({ call, phase, isConnecting }: CallHeaderProps) {
  const { t } = useTranslation('calls');
  const addressLine = useCallAddressLine(call);
  const duration = formatDuration(useElapsedSeconds(call.answeredAt));
  const status = phase === 'talking' && isConnecting ? 'connecting' : phase;

  return (
    <View>
      <Text variant="overline" color="accent" align="center" isTabular>
        {t(`live.status.${status}`, { duration })}
      </Text>
      <Text
        role="heading"
        variant={call.doorName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
      >
        {call.doorName}
      </Text>
      <Text color="textSecondary" align="center" numberOfLines={1} ellipsizeMode="middle">
        {addressLine}
      </Text>
    </View>
  );
}

function useElapsedSeconds(startedAt: string | null): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (!startedAt) return;
    const updateElapsed = () => setElapsedSeconds(Math.max(0, dayjs().diff(startedAt, 'second')));
    updateElapsed();
    const timer = setInterval(updateElapsed, 1000);
    return () => clearInterval(timer);
  }, [startedAt]);

  return elapsedSeconds;
}
