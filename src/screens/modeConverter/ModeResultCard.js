import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DegreeTable from '../../components/DegreeTable';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import PlayButton from '../../components/PlayButton';
import { SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useOpenScale } from '../../hooks/useOpenScale';
import { useScalePlayback } from '../../hooks/useScalePlayback';
import { buildOctaveRun } from '../../lib/guitar/scalePositions';
import { formatModeTitle } from '../../lib/theory/modes';
import { spellScale } from '../../lib/theory/scales';

/** One result of a conversion. `mode` is a RootedScale. */
export default function ModeResultCard({ heading, mode, explanation, markedDegrees }) {
  const { tuningPitches } = useSettings();
  const openScale = useOpenScale();
  const { activePitchClass, buttonProps } = useScalePlayback(buildOctaveRun(mode, tuningPitches));
  const title = formatModeTitle(mode);
  return (
    <Card role="group" aria-label={heading} style={styles.card}>
      <InlineGroup>
        <View style={styles.title}>
          <AppText variant="sectionLabel" color="muted">
            {heading}
          </AppText>
          <AppText variant="sheetTitle" role="heading" aria-live="polite">
            {title}
          </AppText>
        </View>
        <IconButton
          icon="open-outline"
          label={`Open ${title} in Scales`}
          isTinted
          onPress={() => openScale(mode)}
        />
        <PlayButton
          label={`${buttonProps.isPlaying ? 'Stop' : 'Play'} ${title}`}
          style={styles.playButton}
          {...buttonProps}
        />
      </InlineGroup>
      <DegreeTable
        noteNames={spellScale(mode.rootName, mode.scale)}
        degrees={mode.scale.degrees}
        activePitchClass={activePitchClass}
        markedDegrees={markedDegrees}
        style={styles.table}
      />
      <AppText variant="caption" color="secondary">
        {explanation}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-evenly', paddingVertical: SPACE.sm, gap: SPACE.xs },
  title: { flex: 1 },
  playButton: { maxWidth: '50%' },
  table: { justifyContent: 'space-between' },
});
