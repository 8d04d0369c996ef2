/**
 * expo-video's web player discards the promise of `play()`, which rejects when a load is
 * interrupted or fails. The app learns of a failure from the player's status instead.
 */
export function ignorePlayRejections(): void {
  window.addEventListener('unhandledrejection', (event) => {
    if (
      event.reason instanceof DOMException &&
      /play\(\)|supported source/.test(event.reason.message)
    ) {
      event.preventDefault();
    }
  });
}
