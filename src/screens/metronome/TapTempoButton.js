import { useRef } from 'react';

import Button from '../../components/Button';
import { calculateTapBpm, MAX_TAP_COUNT } from '../../lib/metronome/tempo';

export default function TapTempoButton({ onChange, style }) {
  const tapTimesRef = useRef([]);
  const touchTimeRef = useRef(null);

  function recordTouch() {
    touchTimeRef.current = performance.now();
  }

  function recordTap() {
    // The beat is when the finger lands, not when it lifts. A screen reader's activation has no touch.
    const tapTimeMs = touchTimeRef.current ?? performance.now();
    touchTimeRef.current = null;
    tapTimesRef.current = [...tapTimesRef.current, tapTimeMs].slice(-MAX_TAP_COUNT);
    const bpm = calculateTapBpm(tapTimesRef.current);
    if (bpm !== null) onChange(bpm);
  }

  return (
    <Button
      title="Tap tempo"
      icon="hand-left-outline"
      variant="secondary"
      onPressIn={recordTouch}
      onPress={recordTap}
      style={style}
    />
  );
}
