import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { createExpoPermission } from './expo-permission';

export const nativeMicrophonePermission = createExpoPermission(
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
);
