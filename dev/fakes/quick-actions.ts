import type { QuickAction, QuickActions } from '@/platform/quick-actions';
import { createQueuedEmitter } from './emitter';

export interface FakeQuickActions extends QuickActions {
  actions: QuickAction[];
  selectAction(actionId: string): void;
}

export function createFakeQuickActions(): FakeQuickActions {
  const selections = createQueuedEmitter<string>();
  const quickActions: FakeQuickActions = {
    actions: [],
    async setActions(actions) {
      quickActions.actions = actions;
    },
    onActionSelected: selections.subscribe,
    selectAction: selections.emit,
  };
  return quickActions;
}
