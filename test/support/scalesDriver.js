// Operates the controls that the scale tools share.
import { screen } from '@testing-library/react-native';

import Fretboard from '../../src/components/fretboard/Fretboard';
import { pressButton, selectOption, typeText } from './appDriver';

export async function selectScale(name) {
  await pressButton(/^Scale: /);
  await typeText('Search scales', name);
  await selectOption(name);
}

/** Adds the default scale, triad or chord on `rootName` to Scale Sharing. `kind` is capitalized. */
export async function addComparisonItem(kind, rootName) {
  await pressButton('Add');
  await selectOption(kind);
  await selectOption(`Root ${rootName}`);
  await pressButton(/^Show /);
}

/** Returns the FretMarker drawn at a position of the newest fretboard, or undefined. */
export function getMarker(string, fret) {
  const { markers } = screen.UNSAFE_getAllByType(Fretboard.type).at(-1).props;
  return markers.find((marker) => marker.string === string && marker.fret === fret);
}
