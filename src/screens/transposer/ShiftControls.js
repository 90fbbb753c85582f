import AppText from '../../components/AppText';
import InlineGroup from '../../components/InlineGroup';
import { MAX_SHIFT_SEMITONES } from '../../constants/songs';
import { formatShift } from '../../lib/songs/descriptions';
import { getShortestShift } from '../../lib/songs/drafts';
import KeyPicker from './KeyPicker';
import WideStepper from './WideStepper';

function describeShift(semitones) {
  if (semitones === 0) return 'Original key';
  return `${formatShift(semitones)} ${Math.abs(semitones) === 1 ? 'semitone' : 'semitones'}`;
}

export default function ShiftControls({ sheet, arrangement, semitones, updateDraft }) {
  const { originalKey, soundingKey } = arrangement ?? {};
  const detectedKeyName = sheet?.soundingKey?.name;
  return (
    <>
      <WideStepper
        value={semitones}
        text={describeShift(semitones)}
        min={-MAX_SHIFT_SEMITONES}
        max={MAX_SHIFT_SEMITONES}
        decreaseLabel="Down a semitone"
        increaseLabel="Up a semitone"
        onChange={(value) => updateDraft({ semitones: value })}
      />
      <InlineGroup>
        <KeyPicker
          label="From key"
          title="Original key"
          keyTypes={['major', 'minor']}
          selectedKey={originalKey}
          onChange={({ name }) =>
            updateDraft({ originalKeyName: name === detectedKeyName ? null : name, soundingKeyName: null })
          }
        >
          <AppText color="secondary">
            Detected: {detectedKeyName}
            {sheet?.capoFret > 0 && `, counting the song's capo ${sheet.capoFret}`}.
          </AppText>
        </KeyPicker>
        <KeyPicker
          label="To key"
          title="New key"
          keyTypes={[originalKey?.keyType]}
          selectedKey={soundingKey}
          onChange={(key) =>
            updateDraft({ semitones: getShortestShift(originalKey, key), soundingKeyName: key.name })
          }
        />
      </InlineGroup>
    </>
  );
}
