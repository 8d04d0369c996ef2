import { CrashScreen } from '@/navigation/crash-screen';

export { SignedInLayout as default } from '@/navigation/signed-in-layout';

export const unstable_settings = {
  // A screen opened by a link or a notification has the tabs below it, so Back stays in the app.
  anchor: '(tabs)',
  // A screen that crashes leaves the layout mounted, so calls can still be answered.
  screenErrorBoundary: CrashScreen,
};
