import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';

export const SHEET_EXIT_DURATION_MS = 200;

interface SheetContextValue {
  presentedSheetId: string | null;
  setPresentedSheetId: Dispatch<SetStateAction<string | null>>;
}

const SheetContext = createContext<SheetContextValue | null>(null);

/**
 * Presents its descendant sheets one at a time. An iOS view controller presents a single modal and
 * drops a second one that opens while the first is still closing.
 */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [presentedSheetId, setPresentedSheetId] = useState<string | null>(null);
  const value = useMemo(() => ({ presentedSheetId, setPresentedSheetId }), [presentedSheetId]);
  return <SheetContext value={value}>{children}</SheetContext>;
}

/** Returns true from the moment that a sheet may open until its exit animation has finished. */
export function useIsSheetPresented(isVisible: boolean): boolean {
  const context = use(SheetContext);
  if (context === null) throw new Error('Sheet requires a UiProvider ancestor');
  const { presentedSheetId, setPresentedSheetId } = context;
  const sheetId = useId();
  const isPresented = presentedSheetId === sheetId;

  useEffect(() => {
    if (isVisible && presentedSheetId === null) setPresentedSheetId(sheetId);
  }, [isVisible, presentedSheetId, setPresentedSheetId, sheetId]);

  useEffect(() => {
    if (isVisible || !isPresented) return;
    const timer = setTimeout(() => setPresentedSheetId(null), SHEET_EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isPresented, setPresentedSheetId]);

  useEffect(() => {
    return () => setPresentedSheetId((currentId) => (currentId === sheetId ? null : currentId));
  }, [setPresentedSheetId, sheetId]);

  return isPresented;
}
