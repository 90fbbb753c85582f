import { useOpenChord } from '../hooks/useOpenChord';
import Button from './Button';

/** A footer button that shows a chord's shapes in Chord Master. */
export default function OpenChordButton({ symbol }) {
  const openChord = useOpenChord();
  return (
    <Button
      title="Shapes"
      label={`Open ${symbol} in Chord Master`}
      variant="secondary"
      isFlexible
      onPress={() => openChord(symbol)}
    />
  );
}
