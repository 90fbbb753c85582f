import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '../../src/constants/colors';
import {
  openTool,
  pressButton,
  pressFret,
  relaunchApp,
  selectOption,
  selectTab,
  toggleCheckbox,
  typeText,
} from '../support/appDriver';
import { advanceAudio } from '../support/audioDriver';
import { addComparisonItem, getMarker, selectScale, submitName } from '../support/scalesDriver';

describe('Scales', () => {
  test('shows the notes and the formula of the selected scale', async () => {
    await openTool('Scales');

    await selectOption('Key A');
    await selectScale('Minor Blues');

    expect(screen.getByLabelText('Notes A C D Eb E G. Formula 1 b3 4 b5 5 b7')).toBeOnTheScreen();
  });

  test.each([
    ['freygish', 'Phrygian Dominant'],
    ['whole-tone scale', 'Whole Tone'],
    ['dorian flat 2', 'Dorian b2'],
    ['korean', 'Pyeongjo'],
  ])('finds "%s" as %s', async (query, name) => {
    await openTool('Scales');

    await pressButton('Scale: Major');
    await typeText('Search scales', query);

    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  test('selects the key in a sheet in a short window', async () => {
    await openTool('Scales', { windowSize: { width: 360, height: 640 } });

    await pressButton('Key: C');
    await selectOption('Key F#');

    expect(screen.getByRole('heading', { name: 'F# Major' })).toBeOnTheScreen();
  });

  test('offers the other spelling of the root', async () => {
    await openTool('Scales');

    await selectOption('Key F#');
    await pressButton('Spell from Gb');

    expect(screen.getByLabelText(/^Notes Gb Ab Bb Cb Db Eb F\./)).toBeOnTheScreen();
  });

  test('labels the dots with degrees on request', async () => {
    await openTool('Scales');

    await selectOption('Label with degrees');

    expect(getMarker(6, 3).label).toBe('5');
  });

  test('remembers the key, the scale and the labels after a relaunch', async () => {
    const services = await openTool('Scales');
    await selectOption('Key A');
    await selectScale('Minor Blues');
    await selectOption('Label with degrees');

    await relaunchApp(services);
    await pressButton('Scales');

    expect(getMarker(5, 6).label).toBe('b5');
  });

  test('shows the major scale when the stored scaleId is unknown', async () => {
    await openTool('Scales', { storedValues: { scaleViewerSetup: { scaleId: 'removed' } } });

    expect(screen.getByRole('heading', { name: 'C Major' })).toBeOnTheScreen();
  });

  test('follows the tuning', async () => {
    await openTool('Scales', { storedValues: { settings: { tuningPitches: [38, 45, 50, 55, 59, 64] } } });

    expect(getMarker(6, 3).label).toBe('F');
  });

  test('plays a tapped dot', async () => {
    const { notePlayer } = await openTool('Scales');

    await pressFret(5, 3);

    expect(notePlayer.calls).toMatchObject([{ string: 5, fret: 3 }]);
  });

  test('highlights the sounding note of the scale', async () => {
    const services = await openTool('Scales');

    await pressButton('Play scale');
    await advanceAudio(services, 0.7);

    expect(getMarker(4, 2)).toMatchObject({ label: 'E', isHighlighted: true });
  });

  test('stops playing when the key changes', async () => {
    const { audioOutput } = await openTool('Scales');
    await pressButton('Play scale');

    await selectOption('Key D');

    expect(audioOutput.clips.map(({ status }) => status)).toEqual(['ended']);
  });

  test('plays a diatonic chord', async () => {
    const { notePlayer } = await openTool('Scales');

    await selectOption('Chords');
    await pressButton('Play Am, vi');

    expect(notePlayer.calls.map(({ fret }) => fret)).toEqual([0, 2, 2, 1, 0]);
  });

  test('opens a diatonic seventh chord in Chord Master', async () => {
    await openTool('Scales');
    await selectOption('Chords');
    await toggleCheckbox('Seventh chords');

    await pressButton('Play Bm7b5, viiø7');
    await pressButton('Open Bm7b5 in Chord Master');

    expect(screen.getByRole('heading', { name: 'Bm7b5' })).toBeOnTheScreen();
  });

  test('has no Chords toggle for a scale without diatonic chords', async () => {
    await openTool('Scales');
    await selectOption('Chords');

    await selectScale('Hirajoshi');

    expect(screen.queryByRole('radio', { name: 'Chords' })).not.toBeOnTheScreen();
  });
});

describe('Scale Sharing', () => {
  async function compareTwoTriads() {
    const services = await openTool('Scales', { tabName: 'Sharing' });
    await addComparisonItem('Triad', 'C');
    await addComparisonItem('Triad', 'G');
    return services;
  }

  async function saveComparison(name) {
    await pressButton('Save comparison');
    await submitName(name);
  }

  test('keeps the colors of the other items when one is removed', async () => {
    await compareTwoTriads();

    await pressButton('Remove C major triad');

    expect(getMarker(6, 3).fills).toEqual([DARK_COLORS.slots.gold]);
  });

  test('changes an item in its own slot', async () => {
    await compareTwoTriads();

    await pressButton('Change C major triad');
    await selectOption('Minor');
    await pressButton('Show C minor triad');

    expect(getMarker(4, 1)).toMatchObject({ label: 'Eb', fills: [DARK_COLORS.slots.blue] });
  });

  test('highlights every position of a tapped note', async () => {
    await compareTwoTriads();

    await pressFret(6, 3);

    expect(getMarker(3, 12).isHighlighted).toBe(true);
  });

  test('reopens a saved comparison after a relaunch', async () => {
    const services = await compareTwoTriads();
    await pressFret(6, 3);
    await saveComparison('Verse');

    await relaunchApp(services);
    await pressButton('Scales');
    await selectTab('Sharing');
    await pressButton('Saved comparisons');
    await pressButton('Open Verse');

    expect(getMarker(6, 3)).toMatchObject({ label: 'G', isCommon: true, isHighlighted: true });
  });

  test.each([
    ['Verse', 1],
    ['Chorus', 2],
  ])('saving Verse again as %s leaves %i saved', async (name, savedCount) => {
    await compareTwoTriads();
    await saveComparison('Verse');

    await saveComparison(name);
    await pressButton('Saved comparisons');

    expect(screen.getAllByLabelText(/^Delete /)).toHaveLength(savedCount);
  });

  test('deletes a saved comparison after confirmation', async () => {
    await compareTwoTriads();
    await saveComparison('Verse');
    await pressButton('Saved comparisons');

    await pressButton('Delete Verse');
    await pressButton('Delete');

    expect(screen.getByText('No saved comparisons yet')).toBeOnTheScreen();
  });

  test('lets the user replace a saved item whose refId is unknown', async () => {
    const items = [{ kind: 'scale', refId: 'removed', root: 2, color: 'blue' }];
    const comparisonSets = [{ id: '1', name: 'Old', items, highlighted: [] }];
    await openTool('Scales', { tabName: 'Sharing', storedValues: { comparisonSets } });
    await pressButton('Saved comparisons');
    await pressButton('Open Old');

    await pressButton('Change Unknown scale');

    expect(screen.getByText('Show D Major')).toBeOnTheScreen();
  });
});
