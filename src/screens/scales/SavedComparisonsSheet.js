import EmptyMessage from '../../components/EmptyMessage';
import ItemList from '../../components/ItemList';
import SavedItemRow from '../../components/SavedItemRow';
import Sheet from '../../components/Sheet';
import { useSettings } from '../../contexts/SettingsContext';
import { useCollection } from '../../hooks/useCollection';
import { resolveComparisonItem } from '../../lib/theory/comparisons';

export default function SavedComparisonsSheet({ onOpen, onClose }) {
  const { enharmonicDefault } = useSettings();
  const { records, isLoaded, deleteRecord } = useCollection('comparisonSets');

  function openRecord(record) {
    onClose();
    onOpen(record);
  }

  const renderRecord = ({ item: record }) => (
    <SavedItemRow
      name={record.name}
      description={record.items
        .map((item) => resolveComparisonItem(item, enharmonicDefault).name)
        .join(' · ')}
      onOpen={() => openRecord(record)}
      onDelete={() => deleteRecord(record.id)}
    />
  );

  return (
    <Sheet title="Saved comparisons" isFullHeight onClose={onClose}>
      {isLoaded && records.length === 0 ? (
        <EmptyMessage
          icon="pie-chart-outline"
          title="No saved comparisons yet"
          message="Add scales, triads or chords, then tap Save."
        />
      ) : (
        <ItemList data={[...records].reverse()} renderItem={renderRecord} keyExtractor={({ id }) => id} />
      )}
    </Sheet>
  );
}
