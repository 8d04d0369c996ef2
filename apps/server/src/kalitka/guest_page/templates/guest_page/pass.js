// The forms also work without this script. It adds the spinner and the offline state.
const offlineBanner = document.getElementById('offline-banner');

function updateOfflineState() {
  offlineBanner.hidden = navigator.onLine;
  document.body.classList.toggle('offline', !navigator.onLine);
}

function handleSubmit(event) {
  // Submitting while offline would replace the door code with the browser's error page.
  if (!navigator.onLine || document.querySelector('[aria-busy]')) {
    event.preventDefault();
    return;
  }
  event.target.querySelector('button').setAttribute('aria-busy', 'true');
}

function reloadRestoredPage(event) {
  // A page from the back-forward cache holds a used idempotency key.
  if (event.persisted) location.reload();
}

addEventListener('online', updateOfflineState);
addEventListener('offline', updateOfflineState);
addEventListener('submit', handleSubmit);
addEventListener('pageshow', reloadRestoredPage);
