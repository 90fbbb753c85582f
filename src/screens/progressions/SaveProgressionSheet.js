import NameSheet from '../../components/NameSheet';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useCollection } from '../../hooks/useCollection';
import { buildProgressionRecord } from '../../lib/progressions/progressions';

/** Names a progression and creates its record, or updates the record if it has an id. */
export default function SaveProgressionSheet({ progression, onSave, onClose }) {
  const { createId } = useServices();
  const { saveRecord } = useCollection('progressions');
  const showToast = useShowToast();

  async function saveProgression(name) {
    const record = buildProgressionRecord(
      { ...progression, id: progression.id ?? createId(), name },
      new Date(),
    );
    onSave?.(record);
    if (await saveRecord(record)) showToast('Progression saved.');
  }

  return (
    <NameSheet
      title="Save progression"
      initialName={progression.name}
      onSave={saveProgression}
      onClose={onClose}
    />
  );
}
