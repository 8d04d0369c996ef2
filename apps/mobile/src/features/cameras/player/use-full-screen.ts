import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Full screen follows the phone's rotation until the button locks an orientation. */
export function useFullScreen() {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const [orientation, setOrientation] = useState<'default' | 'landscape' | 'portrait_up'>(
    'default',
  );
  const isFullScreen = orientation === 'default' ? width > height : orientation === 'landscape';
  const toggleFullScreen = () => setOrientation(isFullScreen ? 'portrait_up' : 'landscape');

  useEffect(() => {
    navigation.setOptions({
      orientation,
      autoHideHomeIndicator: isFullScreen,
      navigationBarHidden: isFullScreen,
      // iOS 26 recognises the back swipe anywhere on screen, which conflicts with timeline drags.
      fullScreenGestureEnabled: false,
    });
  }, [navigation, orientation, isFullScreen]);

  // The system's back action leaves full screen first; any other navigation proceeds.
  usePreventRemove(isFullScreen, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') toggleFullScreen();
    else navigation.dispatch(action);
  });

  return { isFullScreen, toggleFullScreen };
}
