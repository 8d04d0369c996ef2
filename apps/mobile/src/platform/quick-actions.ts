export interface QuickAction {
  id: string;
  title: string;
  subtitle: string;
}

export interface QuickActionSelection {
  actionId: string;
  /** `true` when the system may be replaying an earlier selection. */
  needsConfirmation: boolean;
}

/** The menu that the home screen shows for a long press on the app icon. */
export interface QuickActions {
  setActions(actions: QuickAction[]): Promise<void>;
  /** Also reports, once, the action that launched the app. Returns the unsubscribe function. */
  onActionSelected(listener: (selection: QuickActionSelection) => void): () => void;
}
