export { SignedInLayout as default } from '@/navigation/signed-in-layout';

// A screen opened by a link or a notification has the tabs below it, so Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };
