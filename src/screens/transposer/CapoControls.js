import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import InlineGroup from '../../components/InlineGroup';
import SegmentedControl from '../../components/SegmentedControl';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { MAX_CAPO_FRET } from '../../constants/songs';
import { useSettings } from '../../contexts/SettingsContext';
import { rankSheetCapoFrets } from '../../lib/songs/capo';
import WideStepper from './WideStepper';

const SUGGESTION_COUNT = 3;

const formatCapoTitle = (capoFret) => (capoFret === 0 ? 'No capo' : `Capo ${capoFret}`);

export default function CapoControls({ sheet, semitones, capoFret, onChange }) {
  const { tuningPitches, fretCount } = useSettings();
  const ratings = useMemo(
    () => (sheet ? rankSheetCapoFrets(sheet, { semitones, tuningPitches, fretCount }) : []),
    [sheet, semitones, tuningPitches, fretCount],
  );
  const suggestions = ratings.slice(0, SUGGESTION_COUNT).map((rating) => ({
    value: rating.capoFret,
    label: formatCapoTitle(rating.capoFret),
  }));
  return (
    <>
      <WideStepper
        value={capoFret}
        text={capoFret === 0 ? 'No capo' : `Capo on fret ${capoFret}`}
        min={0}
        max={MAX_CAPO_FRET}
        decreaseLabel="Capo down a fret"
        increaseLabel="Capo up a fret"
        onChange={onChange}
      />
      <InlineGroup style={styles.suggestions}>
        <AppText variant="caption" color="muted" style={styles.caption}>
          {suggestions.length > 0 ? 'Easiest' : 'Add chords to see their easiest capo frets.'}
        </AppText>
        {suggestions.length > 0 && (
          <SegmentedControl
            label="Easiest capo frets"
            options={suggestions}
            value={capoFret}
            onChange={onChange}
            style={styles.options}
          />
        )}
      </InlineGroup>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { minHeight: MIN_TOUCH_SIZE },
  caption: { flexShrink: 1 },
  options: { flex: 1 },
});
