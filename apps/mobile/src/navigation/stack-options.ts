import type { NativeStackNavigationOptions } from 'expo-router';

/** Screens draw their own headers, and only the camera player rotates. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // `portrait` would also allow upside down on Android.
  orientation: 'portrait_up',
};
