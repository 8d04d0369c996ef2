export interface QuickAction {
  id: string;
  title: string;
  subtitle: string;
}

/** The menu that the home screen shows for a long press on the app icon. */
export interface QuickActions {
  setActions(actions: QuickAction[]): Promise<void>;
  /** Also reports, once, the action that launched the app. Returns the unsubscribe function. */
  onActionSelected(listener: (actionId: string) => void): () => void;
}
