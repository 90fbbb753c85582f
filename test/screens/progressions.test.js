import { screen } from '@testing-library/react-native';

import { readSampleFileFromDisk } from '../fakes/sampleFiles';
import { openTool, pressButton, selectOption, toggleCheckbox } from '../support/appDriver';
import { advanceAudio } from '../support/audioDriver';
import { getMarker, submitName } from '../support/scalesDriver';

// One chord of four beats at the default 100 BPM, which is also the length of the count-in.
const CHORD_DURATION_SEC = 2.4;
const MINIMAL_RECORD = {
  id: 'progression-1',
  name: 'Verse',
  keyRoot: 7,
  keyType: 'major',
  chordSymbols: ['Xzz', 'G'],
  createdAt: '2026-01-01T00:00:00.000Z',
};

const openProgressions = (options) => openTool('Chord Master', { tabName: 'Progressions', ...options });

async function openSavedProgressions() {
  await openProgressions({ storedValues: { progressions: [MINIMAL_RECORD] } });
  await selectOption('Saved');
}

describe('Progressions tab', () => {
  test('resolves the templates in the selected key', async () => {
    await openProgressions();

    await selectOption('Minor');
    await pressButton('Key: C');
    await selectOption('Key D');
    await selectOption('Flamenco');

    expect(screen.getByHintText('Dm, C, Bb, A')).toHaveAccessibleName('Play Andalusian cadence');
  });

  test('highlights the sounding chord', async () => {
    const services = await openProgressions();

    await pressButton('Play Doo-wop');
    await advanceAudio(services, CHORD_DURATION_SEC + 0.1);

    expect(screen.getByTestId('sounding-chord')).toHaveTextContent('viAm');
  });

  test('stops after the last chord', async () => {
    const services = await openProgressions();

    await pressButton('Play Doo-wop');
    await advanceAudio(services, 4 * CHORD_DURATION_SEC + 0.1);

    expect(services.audioOutput.queues.map(({ status }) => status)).toEqual(['ended']);
  });

  test('plays in the chosen timbre', async () => {
    const readSampleFile = jest.fn(readSampleFileFromDisk);
    await openProgressions({ readSampleFile, storedValues: { settings: { timbre: 'nylon' } } });

    await pressButton('Play Doo-wop');

    expect(new Set(readSampleFile.mock.calls.map(([timbre]) => timbre))).toEqual(new Set(['nylon']));
  });

  test('says so when the samples fail to load', async () => {
    await openProgressions({ readSampleFile: () => Promise.reject(new Error('Injected read failure')) });

    await pressButton('Play Doo-wop');

    expect(screen.getByRole('alert')).toHaveTextContent('Sound unavailable');
  });

  test('lists a saved template', async () => {
    await openProgressions();

    await pressButton('Save');
    await submitName('Chorus');

    expect(screen.getByHintText('C, G, Am, F')).toHaveAccessibleName('Play Chorus');
  });

  test('deletes a saved progression after confirmation', async () => {
    await openSavedProgressions();

    await pressButton('Delete Verse');
    await pressButton('Delete');

    expect(screen.getByText('No saved progressions yet')).toBeOnTheScreen();
  });

  test.each([
    ['Edit', 'Chord 2: G, I, 4 beats'],
    ['Open in Triads', 'Play path chord 2, G, 4-3-3'],
    ['Open in Solo', 'Chord 2: G'],
  ])('%s accepts a record with only the required fields and an unknown chord', async (buttonName, label) => {
    await openSavedProgressions();

    await pressButton(buttonName);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});

describe('triad view', () => {
  async function openTriads() {
    const services = await openProgressions();
    await pressButton('Open in Triads');
    return services;
  }

  test('states the movement of the suggested path', async () => {
    await openTriads();

    expect(screen.getByText('12 frets of movement around the loop')).toBeOnTheScreen();
  });

  test('lists every position of a chord on the chosen strings', async () => {
    await openTriads();

    await selectOption('Strings 2-3-4');

    const labels = screen.getAllByLabelText(/^Play C, /).map(({ props }) => props.accessibilityLabel);
    expect(labels.map((label) => label.split(', ')[2])).toEqual([
      '2-0-1',
      '5-5-5',
      '10-9-8',
      '14-12-13',
      '17-17-17',
      '22-21-20',
    ]);
  });

  test('plays the path and selects the sounding shape', async () => {
    const services = await openTriads();

    await pressButton('Play path');
    await advanceAudio(services, 2 * CHORD_DURATION_SEC + 0.1);

    expect(screen.getByLabelText('Play path chord 2, G, 4-3-3')).toBeSelected();
  });
});

describe('solo view', () => {
  async function playUntilSecondChord() {
    const services = await openProgressions();
    await pressButton('Open in Solo');
    await pressButton('Loop');
    await advanceAudio(services, 2 * CHORD_DURATION_SEC + 0.1);
  }

  test('names the next chord', async () => {
    await playUntilSecondChord();

    expect(screen.getByText('Next: Am')).toBeOnTheScreen();
  });

  test("shows the sounding chord's tones within the key's scale", async () => {
    await playUntilSecondChord();

    const [g, a, b] = [getMarker(6, 3), getMarker(6, 5), getMarker(6, 7)];
    expect([g, a, b]).toMatchObject([{ isRoot: true }, { isDimmed: true }, { description: 'in G' }]);
  });

  test('limits the dots to one position on request', async () => {
    await playUntilSecondChord();

    await toggleCheckbox('One position');

    expect([3, 5, 10].map((fret) => getMarker(6, fret)?.label)).toEqual([undefined, 'A', undefined]);
  });
});
