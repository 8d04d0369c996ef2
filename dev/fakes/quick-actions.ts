import type { QuickAction, QuickActionSelection, QuickActions } from '@/platform/quick-actions';
import { createQueuedEmitter } from './emitter';

interface FakeQuickActions extends QuickActions {
  actions: QuickAction[];
  selectAction(selection: QuickActionSelection): void;
}

export function createFakeQuickActions(): FakeQuickActions {
  const selections = createQueuedEmitter<QuickActionSelection>();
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
