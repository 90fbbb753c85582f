import { screen } from '@testing-library/react-native';

import { openTool, pressButton, pressFret, pressFrets, typeText } from '../support/appDriver';

const DROP_D_CHORD = {
  id: 'chord-1',
  name: 'Low power',
  frets: [15, 15, 15, null, null, null],
  fingers: [1, 1, 1, null, null, null],
  notes: [5, 0],
  tuningPitches: [38, 45, 50, 55, 59, 64],
  createdAt: '2027-01-01T10:00:00.000Z',
  updatedAt: '2027-01-01T10:00:00.000Z',
};

const openMyChords = (storedValues) => openTool('Chord Master', { tabName: 'My Chords', storedValues });
const readStoredChords = ({ entries }) => JSON.parse(entries.get('fretwren/customChords')).items;

describe('a new chord', () => {
  let services;
  beforeEach(async () => {
    services = await openMyChords();
    await pressButton('Add chord');
  });

  test.each([
    ['', 'Enter a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
  ])('is refused with the name %j', async (name, expectedMessage) => {
    await pressFret(6, 0);
    await typeText('Chord name', name);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('is refused without a sounding string', async () => {
    await typeText('Chord name', 'Silent');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Tap at least one fret or open string.');
  });

  test('accepts the suggested name', async () => {
    await pressFrets([null, 0, 2, 0, 1, 0]);

    await pressButton('Use the name Am7');

    expect(screen.getByLabelText('Chord name')).toHaveDisplayValue('Am7');
  });

  test('is stored with its changed fingers and its notes', async () => {
    await pressFrets([0, 2, 2, null, null, null]);
    await pressButton('Finger on string 4: 2');
    await typeText('Chord name', ' Power ');

    await pressButton('Save');

    expect(readStoredChords(services.keyValueStore)).toMatchObject([
      { name: 'Power', fingers: [null, 1, 3, null, null, null], notes: [4, 11] },
    ]);
  });

  test('is not discarded without confirmation', async () => {
    await typeText('Chord name', 'Draft');

    await pressButton('Close New chord');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Chord name')).toHaveDisplayValue('Draft');
  });

  test('stays listed, with a toast, when the write fails', async () => {
    services.keyValueStore.failures.setItem = () => true;
    await pressFret(6, 0);
    await typeText('Chord name', 'Unsaved');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Unsaved' })).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save your changes/);
  });
});

describe('a saved chord', () => {
  test('plays in the tuning that it was saved in', async () => {
    const { notePlayer } = await openMyChords({ customChords: [DROP_D_CHORD] });

    await pressButton('Play Low power');

    expect(notePlayer.calls[0].tuningPitches).toEqual([38, 45, 50, 55, 59, 64]);
  });

  test('keeps its id and creation time when edited', async () => {
    const { keyValueStore } = await openMyChords({ customChords: [DROP_D_CHORD] });
    await pressButton('Edit Low power');
    await typeText('Chord name', 'Renamed');

    await pressButton('Save');

    expect(readStoredChords(keyValueStore)).toMatchObject([
      { id: 'chord-1', name: 'Renamed', createdAt: '2027-01-01T10:00:00.000Z' },
    ]);
  });

  test('is editable above the last fret of the current setting', async () => {
    await openMyChords({ customChords: [DROP_D_CHORD], settings: { fretCount: 12 } });

    await pressButton('Edit Low power');

    expect(screen.getByLabelText('String 6, fret 15, F')).toBeSelected();
  });

  test('stays listed when its deletion is cancelled', async () => {
    await openMyChords({ customChords: [DROP_D_CHORD] });

    await pressButton('Delete Low power');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Low power' })).toBeOnTheScreen();
  });
});
