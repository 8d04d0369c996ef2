function releaseVideo(video: HTMLVideoElement) {
  if (video.isConnected || !video.src) return;
  video.removeAttribute('src');
  video.load();
}

/** On a phone, expo-video releases an unmounted player. In a browser it would keep downloading. */
export function releaseRemovedVideos() {
  new MutationObserver((records) => {
    for (const node of records.flatMap((record) => [...record.removedNodes])) {
      if (node instanceof Element) node.querySelectorAll('video').forEach(releaseVideo);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
