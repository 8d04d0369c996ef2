import { readFileSync } from 'node:fs';
import { AudioDeviceModule, registerGlobals } from '@livekit/react-native-webrtc';
import { callSystem } from '@test/mocks/call-library';
import { Platform } from 'react-native';
import { configureCallAudioEngine } from './call-audio-engine';

jest.mock('expo-callkit-telecom', () => require('@test/mocks/call-library').callLibrary);
jest.mock('@livekit/react-native-webrtc', () => ({
  AudioDeviceModule: { setEngineAvailability: jest.fn() },
  AudioEngineAvailability: { default: 'default', none: 'none' },
  registerGlobals: jest.fn(),
}));

function configureEngineOn(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  configureCallAudioEngine();
}

beforeEach(callSystem.reset);

it('registers the listeners that the native engine waits for', () => {
  configureEngineOn('ios');

  expect(registerGlobals).toHaveBeenCalled();
});

it('disables the engine until CallKit activates the audio session', () => {
  configureEngineOn('ios');

  expect(AudioDeviceModule.setEngineAvailability).toHaveBeenLastCalledWith('none');
});

it('enables the engine when CallKit activates the audio session', () => {
  configureEngineOn('ios');

  callSystem.activateAudio('builtInReceiver');

  expect(AudioDeviceModule.setEngineAvailability).toHaveBeenLastCalledWith('default');
});

it('disables the engine when CallKit deactivates the audio session', () => {
  configureEngineOn('ios');
  callSystem.activateAudio('builtInReceiver');

  callSystem.deactivateAudio();

  expect(AudioDeviceModule.setEngineAvailability).toHaveBeenLastCalledWith('none');
});

it('does not call AudioDeviceModule on Android, where it throws', () => {
  configureEngineOn('android');

  expect(AudioDeviceModule.setEngineAvailability).not.toHaveBeenCalled();
});

it('uses the WebRTC-SDK pod, whose audio session expo-callkit-telecom controls', () => {
  const podspecPath = require.resolve(
    '@livekit/react-native-webrtc/livekit-react-native-webrtc.podspec',
  );

  expect(readFileSync(podspecPath, 'utf8')).toContain("'WebRTC-SDK'");
});
