import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { UnixTime } from '../archive/unix-time';
import type { Playback } from '../player/use-playback';

/** The playhead in whole seconds, as React state. It does not change during a drag. */
export function usePlayheadTime({ playhead, initialTime, isScrubbing }: Playback): UnixTime {
  const [time, setTime] = useState(initialTime);

  useAnimatedReaction(
    () => (isScrubbing ? null : Math.floor(playhead.get())),
    (current, previous) => {
      if (current !== null && current !== previous) scheduleOnRN(setTime, current);
    },
  );

  return time;
}
