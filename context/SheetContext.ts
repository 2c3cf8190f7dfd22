import { createContext } from 'react';

interface SheetControls {
  /** While this is true, the sheet asks before it closes. */
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

/** Null outside a bottom sheet. */
export const SheetContext = createContext<SheetControls | null>(null);
