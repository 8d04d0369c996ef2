import { createFakeNativeCallUi, type FakeNativeCallUi } from '@kalitka/fakes/native-call-ui';

declare global {
  interface Window {
    fakeNativeCallUi: FakeNativeCallUi;
  }
}

/** A browser has no system call screen: script its actions through `window.fakeNativeCallUi`. */
export function createBrowserCallUi(): FakeNativeCallUi {
  window.fakeNativeCallUi = createFakeNativeCallUi();
  return window.fakeNativeCallUi;
}
