import { useSettings } from '../contexts/SettingsContext';
import NumberStepper from './NumberStepper';

/** Moves the anchor fret of a five-fret position along the neck. */
export default function AnchorStepper({ anchorFret, onChange }) {
  const { fretCount } = useSettings();
  return (
    <NumberStepper
      label="anchor"
      text={`Fret ${anchorFret}`}
      value={anchorFret}
      min={0}
      max={fretCount}
      onChange={onChange}
    />
  );
}
