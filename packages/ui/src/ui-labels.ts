import { createContext, use } from 'react';

/** Translated labels of the controls that the components render on their own. */
export interface UiLabels {
  back: string;
  cancel: string;
  close: string;
  loading: string;
  showPassword: string;
  hidePassword: string;
}

export const UiLabelsContext = createContext<UiLabels | null>(null);

export function useUiLabels(): UiLabels {
  const labels = use(UiLabelsContext);
  if (labels === null) throw new Error('useUiLabels requires a UiProvider ancestor');
  return labels;
}
