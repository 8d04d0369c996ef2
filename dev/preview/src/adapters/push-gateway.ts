import { createFakePushGateway, type FakePushGateway } from '@kalitka/fakes/push-gateway';

declare global {
  interface Window {
    fakePushGateway: FakePushGateway;
  }
}

/** A browser receives no APNs or FCM push: script one through `window.fakePushGateway`. */
export function createBrowserPushGateway(): FakePushGateway {
  // The server moves a repeated token to its latest session, so each page needs its own.
  window.fakePushGateway = createFakePushGateway(Math.random().toString(16).slice(2));
  return window.fakePushGateway;
}
