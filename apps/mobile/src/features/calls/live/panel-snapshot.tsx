import { Image } from 'expo-image';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ContentFit } from '@/platform/web-rtc';

const REFRESH_INTERVAL_MS = 1_000;

/** The panel's current JPEG, refreshed each second: the fallback when video does not play. */
export function PanelSnapshot({ url, contentFit }: { url: string; contentFit: ContentFit }) {
  const [frameIndex, setFrameIndex] = useState(0);
  const isFrameLoading = useRef(true);

  useEffect(() => {
    const timer = setInterval(() => {
      // A new source cancels the pending request, so a slow link would never finish a frame.
      if (isFrameLoading.current) return;
      isFrameLoading.current = true;
      setFrameIndex((index) => index + 1);
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Image
      testID="panel-snapshot"
      source={`${url}?t=${frameIndex}`}
      cachePolicy="none"
      contentFit={contentFit}
      transition={100}
      onLoadEnd={() => {
        isFrameLoading.current = false;
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
