import { screen, within } from '@testing-library/react-native';

import { getCellLabelPattern, openTool, pressButton, selectOption, typeText } from '../support/appDriver';
import { addComparisonItem, getMarker } from '../support/scalesDriver';

async function compareFourItems() {
  await openTool('Scales', { tabName: 'Sharing' });
  await addComparisonItem('Scale', 'C');
  await addComparisonItem('Scale', 'G');
  await addComparisonItem('Triad', 'F');
  await addComparisonItem('Chord', 'C');
}

async function typeChords(text) {
  await openTool('Scales', { tabName: 'Chords' });
  await typeText('Chord names', text);
}

test('check 5: a fifth item is blocked with a message', async () => {
  await compareFourItems();

  await pressButton('Add');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'You can compare up to 4 items. Remove one to add another.',
  );
  expect(screen.queryByText('Scale, triad or chord')).not.toBeOnTheScreen();
});

test('check 5: a note in all four items is marked as shared', async () => {
  await compareFourItems();

  expect(screen.getByText('Shared by all: C')).toBeOnTheScreen();
  expect(screen.getByLabelText(getCellLabelPattern(5, 3))).toHaveAccessibleName(/shared by all/);
});

test('check 6: C and Am share C and E as pie slices', async () => {
  await typeChords('C Am');

  const [c, e, g] = [getMarker(5, 3), getMarker(4, 2), getMarker(3, 0)];
  expect([c, e, g].map(({ fills }) => fills.length)).toEqual([2, 2, 1]);
  // A 22-fret neck has 24 positions of C or E, with two slices each.
  expect(screen.getAllByTestId('pie-slice', { includeHiddenElements: true })).toHaveLength(48);
});

test('check 6: the roots of C and Am are ringed', async () => {
  await typeChords('C Am');

  const [c, a, e] = [getMarker(5, 3), getMarker(5, 0), getMarker(4, 2)];
  expect([c, a, e].map(({ isRoot }) => isRoot)).toEqual([true, true, false]);
});

test('check 6: Xzz shows an inline error and the valid chords stay drawn', async () => {
  await typeChords('C, Xzz, Am');

  expect(screen.getByRole('alert')).toHaveTextContent(/“Xzz” isn't a chord name/);
  expect(screen.getByText('Shared by all: C E')).toBeOnTheScreen();
});

test('check 7: D Dorian to Ionian is C major', async () => {
  await openTool('Mode Converter');

  await selectOption('Key D');
  await selectOption('From Dorian');
  await selectOption('To Ionian');

  expect(within(screen.getByLabelText('Relative')).getByRole('heading')).toHaveTextContent('C major');
});
