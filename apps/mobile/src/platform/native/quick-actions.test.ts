import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import { createNativeQuickActions } from './quick-actions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'launch-door', title: 'Open' },
  maxCount: 2,
  setItems: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

it('reports the launch action to the first listener only', () => {
  const quickActions = createNativeQuickActions();
  const listener = jest.fn();

  quickActions.onActionSelected(listener);
  quickActions.onActionSelected(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('needs confirmation of a launch action only on Android, which replays launch intents', () => {
  const listener = jest.fn();

  createNativeQuickActions().onActionSelected(listener);

  expect(listener).toHaveBeenCalledWith({
    actionId: 'launch-door',
    needsConfirmation: Platform.OS === 'android',
  });
});

it('sets no more actions than the launcher allows', async () => {
  const actions = ['first', 'second', 'third'].map((id) => ({ id, title: id, subtitle: 'Home' }));

  await createNativeQuickActions().setActions(actions);

  expect(jest.mocked(ExpoQuickActions.setItems).mock.lastCall?.[0]).toMatchObject(
    actions.slice(0, 2),
  );
});
