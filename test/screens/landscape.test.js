import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openTool, pressButton, pressFrets, typeText } from '../support/appDriver';

function rotateToLandscape() {
  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));
}

test('rotation keeps the frets placed in By Fret', async () => {
  await openTool('Chord Master', { tabName: 'By Fret' });
  await pressFrets([null, 3, 2, 2, 1, 0]);

  rotateToLandscape();

  expect(screen.getByText('C6 · Am/C')).toBeOnTheScreen();
});

test('rotation keeps the name typed in the chord editor', async () => {
  await openTool('Chord Master', { tabName: 'My Chords' });
  await pressButton('Add chord');
  await typeText('Chord name', 'Shimmer');

  rotateToLandscape();

  expect(screen.getByLabelText('Chord name')).toHaveDisplayValue('Shimmer');
});

test('rotation keeps the selected shape in the Library', async () => {
  await openTool('Chord Master');
  await pressButton('Next shape');

  rotateToLandscape();

  expect(screen.getByText(/^Shape 2 of/)).toBeOnTheScreen();
});
