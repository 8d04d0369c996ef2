import type { NativeStackNavigationOptions } from 'expo-router';

/** Screens draw their own headers, and only the camera player rotates. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait',
};
