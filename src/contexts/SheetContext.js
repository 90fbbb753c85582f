import { createContext } from 'react';

/** True inside a bottom sheet, where inputs and lists have to cooperate with the sheet's gestures. */
export const IsInSheetContext = createContext(false);
