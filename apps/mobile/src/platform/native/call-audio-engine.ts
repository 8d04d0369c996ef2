import {
  AudioDeviceModule,
  AudioEngineAvailability,
  registerGlobals,
} from '@livekit/react-native-webrtc';
import * as Calls from 'expo-callkit-telecom';
import { Platform } from 'react-native';

function updateEngineAvailability(): void {
  const { isActive } = Calls.getAudioSession();
  void AudioDeviceModule.setEngineAvailability(
    isActive ? AudioEngineAvailability.default : AudioEngineAvailability.none,
  );
}

/**
 * Lets WebRTC's iOS audio engine run only while CallKit's audio session is active. The engine
 * ignores the `useManualAudio` flag that expo-callkit-telecom sets, and one that starts before the
 * activation is not restarted by it.
 */
export function configureCallAudioEngine(): void {
  if (Platform.OS !== 'ios') return;

  // Without the listeners that this registers, each state change of the engine blocks for 2 s.
  registerGlobals();
  updateEngineAvailability();
  Calls.addAudioSessionActivatedListener(updateEngineAvailability);
  Calls.addAudioSessionDeactivatedListener(updateEngineAvailability);
}
