import ToneFretboard from '../../components/fretboard/ToneFretboard';
import { useColors } from '../../hooks/useColors';
import { compareNoteSets } from '../../lib/theory/comparisons';

const joinNames = (noteSets) => noteSets.map(({ name }) => name).join(' and ');

function describeNote({ noteSets, rootedSets, isCommon }, isHighlighted) {
  const parts = [
    `in ${joinNames(noteSets)}`,
    isCommon && 'shared by all',
    rootedSets.length > 0 && `root of ${joinNames(rootedSets)}`,
    isHighlighted && 'highlighted',
  ];
  return parts.filter(Boolean).join(', ');
}

/** Draws up to four NoteSets in their slot colors. `highlighted` lists pitch classes. */
export default function ComparisonFretboard({ noteSets, highlighted = [], onPressTone }) {
  const colors = useColors();
  const tones = compareNoteSets(noteSets).map((note) => {
    const isHighlighted = highlighted.includes(note.pitchClass);
    return {
      pitchClass: note.pitchClass,
      label: note.noteName,
      fills: note.noteSets.map(({ color }) => colors.slots[color]),
      isRoot: note.rootedSets.length > 0,
      isCommon: note.isCommon,
      isHighlighted,
      description: describeNote(note, isHighlighted),
    };
  });
  return <ToneFretboard tones={tones} onPressTone={onPressTone} />;
}
