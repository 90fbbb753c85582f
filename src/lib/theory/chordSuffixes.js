import { tokenizeChordSuffix } from './chordSuffixTokens';
import { getDegreeSemitones } from './degrees';

/**
 * @typedef {object} ChordQuality
 * @property {import('./degrees').Degree[]} degrees The tones that are played by convention, lowest first.
 * @property {import('./degrees').Degree[]} stackDegrees `degrees` plus the tones that convention omits,
 *   such as the 3rd of a dominant 11th.
 */

const ACCIDENTALS = { '': '', b: 'b', '-': 'b', '#': '#', '+': '#' };
const STACKED_EXTENSIONS = { 7: [], 9: ['9'], 11: ['9', '11'], 13: ['9', '11', '13'] };
const ALTERED_DEGREES = ['b2', '#2', '#4', 'b5', '#5', 'b6', 'b9', '#9', '#11', 'b13'];

function setTriad(chord, triad, third) {
  if (chord.triad !== null) return false;
  chord.triad = triad;
  chord.third = third;
  return true;
}

function addDegree(chord, degree) {
  if (chord.upperDegrees.has(degree)) return false;
  chord.upperDegrees.add(degree);
  return true;
}

function alterDegree(chord, degree) {
  chord.upperDegrees.delete(degree.slice(1));
  return ALTERED_DEGREES.includes(degree) && addDegree(chord, degree);
}

function extendChord(chord, number) {
  chord.seventh ??= chord.triad === 'diminished' ? 'bb7' : 'b7';
  chord.extension = Math.max(chord.extension ?? 0, number);
  STACKED_EXTENSIONS[number].forEach((degree) => chord.upperDegrees.add(degree));
  return true;
}

function suspendChord(chord, degree) {
  chord.omittedNumbers.add(3);
  return addDegree(chord, degree);
}

/** A bare number is the extension where the chord has none yet (C9), and otherwise an addition (C6/9). */
function applyNumber(chord, { number }, previousToken) {
  if (number === 5) {
    if (previousToken) return previousToken.type === 'augmented' || previousToken.type === 'diminished';
    chord.omittedNumbers.add(3);
    return true;
  }
  // Rejects digit runs such as "52" and "42", but not "69", "79" or "74".
  if (previousToken?.type === 'number' && ![6, 7].includes(previousToken.number)) return false;
  if (number === 4 && chord.third === '3') return suspendChord(chord, '4');
  if (number === 7) return chord.extension === null && extendChord(chord, 7);
  const isAddition =
    number < 7 ||
    chord.extension !== null ||
    chord.upperDegrees.has('6') ||
    previousToken?.type === 'separator';
  return isAddition ? addDegree(chord, String(number)) : extendChord(chord, number);
}

// Each handler updates the chord, and returns false when the token is invalid at its position.
const TOKEN_HANDLERS = {
  separator: () => true,
  major: (chord) => setTriad(chord, 'major', '3'),
  dominant: (chord) => setTriad(chord, 'major', '3'),
  minor: (chord, token, previousToken) => previousToken?.type !== 'number' && setTriad(chord, 'minor', 'b3'),
  diminished: (chord) => {
    if (chord.seventh === 'b7') chord.seventh = 'bb7';
    return setTriad(chord, 'diminished', 'b3') && alterDegree(chord, 'b5');
  },
  halfDiminished: (chord) => {
    chord.seventh = 'b7';
    return setTriad(chord, 'minor', 'b3') && alterDegree(chord, 'b5');
  },
  augmented: (chord) => alterDegree(chord, '#5'),
  majorSeventh: (chord, { number }) => {
    if (chord.seventh === '7') return false;
    chord.seventh = '7';
    return extendChord(chord, number ?? 7);
  },
  altered: (chord) => extendChord(chord, 7) && alterDegree(chord, '#5') && alterDegree(chord, '#9'),
  suspension: (chord, { accidental, number }) => suspendChord(chord, `${accidental}${number ?? 4}`),
  addition: (chord, { accidental, number }) =>
    number === 7 ? extendChord(chord, 7) : addDegree(chord, `${ACCIDENTALS[accidental]}${number}`),
  alteration: (chord, { accidental, number }) => alterDegree(chord, `${ACCIDENTALS[accidental]}${number}`),
  omission: (chord, { number }) => {
    chord.omittedNumbers.add(number);
    return true;
  },
  number: applyNumber,
};

function getConventionalOmissions({ third, seventh, extension, upperDegrees }) {
  const isDominant = third === '3' && seventh === 'b7';
  const omissions = [];
  if (isDominant && extension === 11 && upperDegrees.has('11')) omissions.push('3');
  if (third === '3' && extension === 13) omissions.push('11');
  if (isDominant && upperDegrees.has('b13')) omissions.push('5');
  return omissions;
}

function listStackDegrees({ third, seventh, upperDegrees, omittedNumbers }) {
  // The 4 of a 13sus4 and the 2 of a 9sus2 already supply the pitch class of the 11 and the 9.
  const isOctaveDuplicate = (degree) => upperDegrees.has(String(Number(degree) - 7));
  const isOmitted = (degree) => omittedNumbers.has(Number(degree.replace(/[#b]/g, '')));
  return ['1', third, seventh, ...upperDegrees]
    .filter((degree) => degree !== null && !isOmitted(degree) && !isOctaveDuplicate(degree))
    .sort((first, second) => getDegreeSemitones(first) - getDegreeSemitones(second));
}

/**
 * Reads a chord suffix as quality, extension, suspension, alterations, additions and omissions.
 * @param {string} suffix For example "m7b5". The empty string is a major triad.
 * @returns {ChordQuality | null} Null when `suffix` is not a chord suffix.
 */
export function parseChordSuffix(suffix) {
  const tokens = tokenizeChordSuffix(suffix);
  const chord = {
    triad: null,
    third: '3',
    seventh: null,
    extension: null,
    upperDegrees: new Set(['5']),
    omittedNumbers: new Set(),
  };
  const isValid = tokens?.every((token, index) =>
    TOKEN_HANDLERS[token.type](chord, token, tokens[index - 1]),
  );
  if (!isValid) return null;
  const stackDegrees = listStackDegrees(chord);
  const omissions = getConventionalOmissions(chord);
  return { degrees: stackDegrees.filter((degree) => !omissions.includes(degree)), stackDegrees };
}
