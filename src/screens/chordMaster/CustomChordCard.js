import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DeleteButton from '../../components/DeleteButton';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import VoicingDiagram from '../../components/VoicingDiagram';
import { SPACE } from '../../constants/layout';
import { CUSTOM_TUNING_NAME } from '../../constants/tunings';
import { useSettings } from '../../contexts/SettingsContext';
import { listSoundingPitches } from '../../lib/guitar/strings';
import { getTuningName, spellTuning } from '../../lib/guitar/tunings';
import { identifyPitches } from '../../lib/theory/chordIdentification';

const DIAGRAM_WIDTH = 140;

export default function CustomChordCard({ chord, onPlay, onEdit, onDelete }) {
  const { enharmonicDefault } = useSettings();
  const { name, frets, fingers, comment, tuningPitches } = chord;
  const [bestMatch] = identifyPitches(listSoundingPitches(frets, tuningPitches), {
    enharmonic: enharmonicDefault,
  });
  const tuningName = getTuningName(tuningPitches);
  const tuningText =
    tuningName === CUSTOM_TUNING_NAME ? spellTuning(tuningPitches, enharmonicDefault).join(' ') : tuningName;
  return (
    <Card style={styles.card}>
      <VoicingDiagram
        name={name}
        frets={frets}
        fingers={fingers}
        chordToneNames={bestMatch?.noteNames}
        tuningPitches={tuningPitches}
        width={DIAGRAM_WIDTH}
      />
      <View style={styles.details}>
        <AppText variant="cardTitle" role="heading">
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {tuningText} tuning
        </AppText>
        {comment !== '' && (
          <AppText variant="caption" color="secondary" numberOfLines={3}>
            {comment}
          </AppText>
        )}
        <InlineGroup style={styles.actions}>
          <IconButton icon="play" label={`Play ${name}`} isTinted onPress={onPlay} />
          <IconButton icon="create-outline" label={`Edit ${name}`} onPress={onEdit} />
          <DeleteButton itemName={name} onDelete={onDelete} />
        </InlineGroup>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: SPACE.sm, paddingVertical: 12, marginBottom: SPACE.sm },
  details: { flex: 1, gap: 2 },
  actions: { marginTop: 'auto', paddingTop: SPACE.xs },
});
