import { useState } from 'react';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import InlineMessage from '../../components/InlineMessage';
import NameSheet from '../../components/NameSheet';
import { MAX_COMPARISON_ITEM_COUNT, MAX_TITLE_LENGTH } from '../../constants/limits';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useCollection } from '../../hooks/useCollection';
import { toggleItem } from '../../lib/collections';
import { findFreeSlotColor, resolveComparisonItem, setSlotItem } from '../../lib/theory/comparisons';
import ComparisonItemSheet from './ComparisonItemSheet';
import ComparisonLayout from './ComparisonLayout';
import ComparisonLegend from './ComparisonLegend';
import SavedComparisonsSheet from './SavedComparisonsSheet';

const EMPTY_COMPARISON = { id: null, name: null, items: [], highlighted: [] };
const EMPTY_GUIDANCE = `Add up to ${MAX_COMPARISON_ITEM_COUNT} scales, triads or chords to see the notes they share.`;
const LIMIT_MESSAGE = `You can compare up to ${MAX_COMPARISON_ITEM_COUNT} items. Remove one to add another.`;

export default function ScaleSharingScreen() {
  const { enharmonicDefault } = useSettings();
  const { createId } = useServices();
  const { saveRecord } = useCollection('comparisonSets');
  const showToast = useShowToast();
  const [comparison, setComparison] = useState(EMPTY_COMPARISON);
  const [editedItem, setEditedItem] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const { items, highlighted } = comparison;
  const noteSets = items.map((item) => resolveComparisonItem(item, enharmonicDefault));
  const changeComparison = (changes) => setComparison({ ...comparison, ...changes });
  const closeSheet = () => setOpenSheet(null);

  function addItem() {
    const color = findFreeSlotColor(items);
    if (color) setEditedItem({ kind: 'scale', root: items.at(-1)?.root ?? 0, color });
    else showToast(LIMIT_MESSAGE);
  }

  async function saveComparison(name) {
    // A new name saves a copy, and leaves the opened comparison as it was.
    const id = name === comparison.name ? comparison.id : createId();
    const record = { ...comparison, id, name, updatedAt: new Date().toISOString() };
    setComparison(record);
    if (await saveRecord(record)) showToast('Comparison saved.');
  }

  const renderRemoveButton = (index) => (
    <IconButton
      icon="close"
      color="muted"
      label={`Remove ${noteSets[index].name}`}
      onPress={() => changeComparison({ items: items.filter((item) => item !== items[index]) })}
    />
  );

  return (
    <>
      <ComparisonLayout
        noteSets={noteSets}
        emptyGuidance={EMPTY_GUIDANCE}
        highlighted={highlighted}
        onPressTone={(pitchClass) => changeComparison({ highlighted: toggleItem(highlighted, pitchClass) })}
        footer={
          <>
            <IconButton
              icon="folder-open-outline"
              label="Saved comparisons"
              isTinted
              onPress={() => setOpenSheet('saved')}
            />
            <Button
              title="Save"
              label="Save comparison"
              icon="bookmark-outline"
              variant="secondary"
              isDisabled={items.length === 0}
              onPress={() => setOpenSheet('name')}
            />
            <Button title="Add" icon="add" isFlexible onPress={addItem} />
          </>
        }
      >
        <ComparisonLegend
          noteSets={noteSets}
          actionName="Change"
          onPress={(index) => setEditedItem(items[index])}
          renderButton={renderRemoveButton}
        />
        {highlighted.length === 0 ? (
          <InlineMessage severity="info">Tap a note to highlight it all over the neck.</InlineMessage>
        ) : (
          <Button
            title="Clear highlights"
            variant="secondary"
            onPress={() => changeComparison({ highlighted: [] })}
          />
        )}
      </ComparisonLayout>
      {editedItem && (
        <ComparisonItemSheet
          initialItem={editedItem}
          onSubmit={(item) => changeComparison({ items: setSlotItem(items, item) })}
          onClose={() => setEditedItem(null)}
        />
      )}
      {openSheet === 'name' && (
        <NameSheet
          title="Save comparison"
          initialName={
            comparison.name ??
            noteSets
              .map(({ name }) => name)
              .join(' + ')
              .slice(0, MAX_TITLE_LENGTH)
          }
          onSave={saveComparison}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'saved' && <SavedComparisonsSheet onOpen={setComparison} onClose={closeSheet} />}
    </>
  );
}
