import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { useContext } from 'react';

import { IsInSheetContext } from '../contexts/SheetContext';

const LIST_DEFAULTS = {
  keyboardShouldPersistTaps: 'handled',
  // FlashList otherwise keeps the old rows in view, which hides a new first row or a filtered result.
  maintainVisibleContentPosition: { disabled: true },
};

function SheetList(listProps) {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return <FlashList renderScrollComponent={renderScrollComponent} {...listProps} />;
}

/** A FlashList that works on a screen and in a full-height sheet. */
export default function ItemList(listProps) {
  const List = useContext(IsInSheetContext) ? SheetList : FlashList;
  return <List {...LIST_DEFAULTS} {...listProps} />;
}
