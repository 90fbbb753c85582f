import { act, screen } from '@testing-library/react-native';

import {
  openTool,
  pressButton,
  pressFret,
  pressFrets,
  selectOption,
  selectTab,
  toggleCheckbox,
  typeText,
} from '../support/appDriver';

const getHeading = (name) => screen.getByRole('heading', { name });
const rejectRead = () => Promise.reject(new Error('Read failed'));

describe('Library', () => {
  test('shows the notes and formula of a searched chord', async () => {
    await openTool('Chord Master');

    await typeText('Search chords', 'f#m7b5');

    expect(screen.getByLabelText('Notes F# A C E. Formula 1 b3 b5 b7')).toBeOnTheScreen();
  });

  test('explains a search that is not a chord', async () => {
    await openTool('Chord Master');

    await typeText('Search chords', 'Xzz');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn't a chord name/);
  });

  test('keeps the quality when the root changes', async () => {
    await openTool('Chord Master');
    await selectOption('Minor 7th');

    await selectOption('Root A');

    expect(getHeading('Am7')).toBeOnTheScreen();
  });

  test('selects a quality from the full list', async () => {
    await openTool('Chord Master');
    await pressButton('All chord types');
    await typeText('Search chord types', '7alt');

    await selectOption('7th sharp 5 sharp 9');

    expect(getHeading('C7#5#9')).toBeOnTheScreen();
  });

  test('strums the visible shape', async () => {
    const { notePlayer } = await openTool('Chord Master');
    await pressButton('Next shape');

    await pressButton('Strum');

    expect(notePlayer.calls.map(({ fret }) => fret)).toEqual([3, 5, 5, 5, 3]);
  });

  test('plays an arpeggio 220 ms apart', async () => {
    const { notePlayer } = await openTool('Chord Master');

    await pressButton('Arpeggio');

    expect(notePlayer.calls.map(({ when }) => Math.round(when * 1000))).toEqual([0, 220, 440, 660, 880]);
  });

  test('shows "Sound unavailable" on the button when a sample fails to load', async () => {
    await openTool('Chord Master', { readSampleFile: rejectRead });

    await pressButton('Strum');

    expect(screen.getByRole('button', { name: 'Sound unavailable' })).toBeEnabled();
  });

  test('still updates the diagram after a sample fails to load', async () => {
    await openTool('Chord Master', { readSampleFile: rejectRead });
    await pressButton('Strum');

    await selectOption('Root G');

    expect(
      screen.getByRole('img', { name: /^G: string 6 fret 3 finger 2, string 5 fret 2/ }),
    ).toBeOnTheScreen();
  });

  test('shows a toast when playback is interrupted', async () => {
    const { audioOutput } = await openTool('Chord Master');
    await pressButton('Strum');

    act(() => audioOutput.interruptPlayback());

    expect(screen.getByRole('alert')).toHaveTextContent(/interrupted/);
  });

  test('stops playback when the user leaves the tab', async () => {
    const { audioOutput } = await openTool('Chord Master');
    await pressButton('Strum');

    await selectTab('Triads');

    expect(audioOutput.clips[0].status).toBe('ended');
  });
});

describe('By Fret', () => {
  beforeEach(() => openTool('Chord Master', { tabName: 'By Fret' }));

  test('asks for two notes while only one is placed', async () => {
    await pressFret(5, 3);

    expect(screen.getByText('Place at least 2 notes.')).toBeOnTheScreen();
  });

  test('mutes a string when its note is pressed again', async () => {
    await pressFret(5, 3);

    await pressFret(5, 3);

    expect(screen.getByLabelText('String 5, fret 3, C')).not.toBeSelected();
  });

  test('names the interval between two notes', async () => {
    await pressFrets([null, 3, 2, null, null, null]);

    expect(screen.getByText('Interval: Major 3rd')).toBeOnTheScreen();
  });

  test('says which tone is omitted', async () => {
    await pressFrets([null, 3, 2, 3, 1, 0]);

    expect(screen.getByText('Dominant 7th · no 5th')).toBeOnTheScreen();
  });

  test('opens a result in the Library', async () => {
    await pressFrets([null, 2, 0, 0, 0, 3]);

    await pressButton('Open G/B in Library');

    expect(screen.getByRole('img', { name: /^G\/B: string 6 muted/ })).toBeOnTheScreen();
  });

  test('saves a result to My Chords', async () => {
    await pressFrets([null, 0, 2, 2, 1, 0]);

    await pressButton('Save Am to My Chords');
    await pressButton('Save');
    await selectTab('My Chords');

    expect(screen.getByRole('button', { name: 'Edit Am' })).toBeOnTheScreen();
  });
});

describe('By Notes', () => {
  test('shows "No match" for notes that form no chord', async () => {
    await openTool('Chord Master', { tabName: 'By Notes' });

    for (const noteName of ['C', 'C#/Db', 'D']) await toggleCheckbox(`Note ${noteName}`);

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });

  test('plays a result', async () => {
    const { notePlayer } = await openTool('Chord Master', { tabName: 'By Notes' });
    for (const noteName of ['A', 'C', 'E']) await toggleCheckbox(`Note ${noteName}`);

    await pressButton('Play Am');

    expect(notePlayer.calls.map(({ fret }) => fret)).toEqual([0, 2, 2, 1, 0]);
  });
});

describe('Triads', () => {
  test('lists every position of the chosen inversion', async () => {
    await openTool('Chord Master', { tabName: 'Triads' });

    for (const name of ['Root D', 'Minor', 'Strings 2-3-4', '1st inv']) await selectOption(name);

    expect(
      screen.getAllByRole('button', { name: /^Play Dm/ }).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Play Dm, 1st inversion, frets 3 2 3', 'Play Dm, 1st inversion, frets 15 14 15']);
  });

  test('plays a pressed shape', async () => {
    const { notePlayer } = await openTool('Chord Master', { tabName: 'Triads' });

    await pressButton('Play C, Root position, frets 5 5 3');

    expect(notePlayer.calls).toMatchObject([
      { string: 3, fret: 5 },
      { string: 2, fret: 5 },
      { string: 1, fret: 3 },
    ]);
  });
});
