import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { QuickActions } from '../quick-actions';

const IOS_MAX_ACTION_COUNT = 4;

export function createNativeQuickActions(): QuickActions {
  // The library keeps `initial` for the life of the process; reporting it twice would reopen a door.
  let launchAction = ExpoQuickActions.initial;

  return {
    setActions(actions) {
      const icon = Platform.select({ ios: 'symbol:lock.open' });
      const maxCount = ExpoQuickActions.maxCount ?? IOS_MAX_ACTION_COUNT;
      return ExpoQuickActions.setItems(
        actions.slice(0, maxCount).map((action) => ({ ...action, icon })),
      );
    },

    onActionSelected(listener) {
      // Android delivers a task's launch intent again when it restores the app from Recents.
      const needsConfirmation = Platform.OS === 'android';
      if (launchAction) listener({ actionId: launchAction.id, needsConfirmation });
      launchAction = undefined;
      const subscription = ExpoQuickActions.addListener((action) =>
        listener({ actionId: action.id, needsConfirmation: false }),
      );
      return () => subscription.remove();
    },
  };
}
