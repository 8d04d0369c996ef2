import { IconButton } from '@kalitka/ui';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallAudio } from '../media/use-call-audio';
import { useCallDimensions } from './use-call-dimensions';

interface RingingControlsProps {
  isAccepting: boolean;
  onAccept(): void;
  onDecline(): void;
}

export function RingingControls({ isAccepting, onAccept, onDecline }: RingingControlsProps) {
  const { t } = useTranslation('calls');

  return (
    <View style={styles.row}>
      <CallButton label={t('live.decline')} icon="call" variant="decline" onPress={onDecline} />
      <CallButton
        label={t('live.accept')}
        icon="call"
        variant="accept"
        isLoading={isAccepting}
        onPress={onAccept}
      />
    </View>
  );
}

export function TalkingControls({ audio, onEnd }: { audio: CallAudio; onEnd(): void }) {
  const { t } = useTranslation('calls');
  const isVideoOnly = audio.status === 'noMicrophone';

  return (
    <View style={styles.row}>
      <CallButton
        label={t('live.mute')}
        icon={audio.isMuted ? 'mic-off' : 'mic-off-outline'}
        variant={audio.isMuted ? 'contrast' : 'muted'}
        isChecked={audio.isMuted}
        isDisabled={isVideoOnly}
        onPress={audio.toggleMute}
      />
      <CallButton label={t('live.end')} icon="call" variant="decline" onPress={onEnd} />
      <CallButton
        label={t('live.speaker')}
        icon={audio.isSpeakerOn ? 'volume-high' : 'volume-high-outline'}
        variant={audio.isSpeakerOn && !isVideoOnly ? 'contrast' : 'muted'}
        isChecked={audio.isSpeakerOn}
        isDisabled={isVideoOnly}
        onPress={audio.toggleSpeaker}
      />
    </View>
  );
}

type CallButtonProps = Omit<ComponentProps<typeof IconButton>, 'aria-label'> & { label: string };

function CallButton({ label, ...buttonProps }: CallButtonProps) {
  const { buttonSize } = useCallDimensions();
  return (
    <IconButton
      {...buttonProps}
      aria-label={label}
      caption={label}
      size={buttonSize}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  button: { width: '33%' },
});
