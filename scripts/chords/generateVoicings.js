// Writes assets/data/chordVoicings.json: standard shapes first, then chords-db's, then searched ones.
import { DEFAULT_FRET_COUNT } from '../../src/constants/limits';
import { STANDARD_TUNING_PITCHES } from '../../src/constants/tunings';
import { areArraysEqual } from '../../src/lib/collections';
import { getToneConstraints, satisfiesToneConstraints } from '../../src/lib/guitar/chordTones';
import { assignFingers } from '../../src/lib/guitar/fingering';
import { formatFrets, listSoundingPitches } from '../../src/lib/guitar/strings';
import {
  createCandidate,
  rateShape,
  searchVoicings,
  selectVoicings,
} from '../../src/lib/guitar/voicingSearch';
import { parseChordSymbol } from '../../src/lib/theory/chordSymbols';
import { CHORD_TEMPLATES, findChordTemplate } from '../../src/lib/theory/chordTemplates';
import { getPitchClass, SHARP_NOTE_NAMES } from '../../src/lib/theory/notes';
import { writeDataFile } from '../dataFiles';
import { listChordsDbShapes } from './chordsDb';
import { isVoicingPlayable } from './playability';
import { listStandardShapes } from './standardShapes';

const VOICING_COUNTS = { common: 6, rare: 4 };
const INSTRUMENT = { tuningPitches: STANDARD_TUNING_PITCHES, fretCount: DEFAULT_FRET_COUNT };

const isShapeValid = (frets, chord) =>
  satisfiesToneConstraints(frets, getToneConstraints(chord), STANDARD_TUNING_PITCHES);

const sourceShapes = listChordsDbShapes().filter(({ chord }) => chord.bassName === null);
const acceptedShapes = sourceShapes.filter(
  (shape) => isShapeValid(shape.frets, shape.chord) && isVoicingPlayable(shape),
);

function hasRootInBass(frets, chord) {
  return (
    getPitchClass(Math.min(...listSoundingPitches(frets, STANDARD_TUNING_PITCHES))) === chord.rootPitchClass
  );
}

function fingerStandardShape(frets, chord, familiarShapes) {
  const fingers =
    familiarShapes.find((shape) => areArraysEqual(shape.frets, frets))?.fingers ?? assignFingers(frets);
  if (!fingers || !isShapeValid(frets, chord)) {
    throw new Error(`Standard shape ${formatFrets(frets)} is not a playable voicing of ${chord.symbol}`);
  }
  return { frets, fingers };
}

function buildVoicings(chord, template) {
  const voicingCount = template.isRare ? VOICING_COUNTS.rare : VOICING_COUNTS.common;
  const constraints = getToneConstraints(chord);
  const rateCandidate = ({ frets, fingers }) =>
    createCandidate(frets, fingers, rateShape(frets, constraints, STANDARD_TUNING_PITCHES));
  const familiarShapes = acceptedShapes.filter(
    (shape) =>
      shape.chord.rootPitchClass === chord.rootPitchClass && findChordTemplate(shape.chord) === template,
  );
  const rootPositionShapes = familiarShapes.filter(({ frets }) => hasRootInBass(frets, chord));

  let voicings = [];
  for (const frets of listStandardShapes(chord)) {
    voicings = selectVoicings(
      voicings,
      [rateCandidate(fingerStandardShape(frets, chord, familiarShapes))],
      voicingCount,
    );
  }
  voicings = selectVoicings(voicings, rootPositionShapes.map(rateCandidate), voicingCount);
  // The first voicing must have the root in the bass, so search for one before adding inversions.
  if (voicings.length === 0) voicings = searchVoicings(chord, INSTRUMENT, 1);
  voicings = selectVoicings(voicings, familiarShapes.map(rateCandidate), voicingCount);
  return searchVoicings(chord, INSTRUMENT, voicingCount, voicings);
}

const records = CHORD_TEMPLATES.flatMap((template) =>
  SHARP_NOTE_NAMES.flatMap((rootName, root) => {
    const chord = parseChordSymbol(rootName + template.symbol);
    return buildVoicings(chord, template).map((voicing, index) => ({
      id: `${chord.symbol}:${index + 1}`,
      templateId: template.id,
      root,
      ...voicing,
    }));
  }),
);

writeDataFile('chordVoicings.json', records);
console.log(`Distinct shapes: ${new Set(records.map(({ frets }) => formatFrets(frets))).size}`);
console.log(`Accepted ${acceptedShapes.length} of ${sourceShapes.length} chords-db shapes`);
