import { screen } from '@testing-library/react-native';

import {
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  toggleSwitch,
  typeText,
} from '../support/appDriver';
import { enterSong, getResultRow, pressRepeatedly } from '../support/transposerDriver';

describe('input', () => {
  test.each([
    ['', 'Paste a song, or type its chords'],
    ['only words here', 'No chords found'],
  ])('%j shows the guidance "%s"', async (text, expected) => {
    await enterSong(text);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  test('a text above the limit is refused and kept', async () => {
    await enterSong('G '.repeat(25_001));

    expect(screen.getByText(/The limit is 50,000 characters, and this has 50,002/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Song or chords').props.value).toHaveLength(50_002);
  });

  test('Paste reads the clipboard', async () => {
    const { textTransfer } = await openTool('Chord Transposer');
    textTransfer.readClipboardText.mockResolvedValue('Am F C');

    await pressButton('Paste');

    expect(getResultRow('Am F C')).toBeOnTheScreen();
  });

  test('Paste explains an unreadable clipboard', async () => {
    const { textTransfer } = await openTool('Chord Transposer');
    textTransfer.readClipboardText.mockRejectedValue(new Error('Denied'));

    await pressButton('Paste');

    expect(screen.getByRole('alert', { name: /^Nothing to paste/ })).toBeOnTheScreen();
  });

  test('pasting another song over the text can be undone', async () => {
    const firstSong = 'G D Em C '.repeat(10);
    await enterSong(firstSong);
    await typeText('Song or chords', 'Am F');

    await pressButton('Bring back the previous song');

    expect(screen.getByLabelText('Song or chords').props.value).toBe(firstSong);
  });

  test('the draft and its shift survive a relaunch', async () => {
    const services = await enterSong('G D');
    await pressButton('Up a semitone');

    await relaunchApp(services);
    await pressButton('Chord Transposer');

    expect(getResultRow('Ab Eb')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', 'G D'],
    ['Discard', ''],
  ])('New song, then %s, leaves the text %j', async (buttonName, expected) => {
    await enterSong('G D');

    await pressButton('New song');
    await pressButton(buttonName);

    expect(screen.getByLabelText('Song or chords')).toHaveDisplayValue(expected);
  });
});

describe('keys', () => {
  test('the chosen target key sets the shift and the spelling', async () => {
    await enterSong('G C D');

    await pressButton('To key: G');
    await selectOption('F#');

    expect(getResultRow('F# B C#')).toBeOnTheScreen();
  });

  test('the detected key can be corrected', async () => {
    await enterSong('D C G D');

    await pressButton('From key: G');
    await selectOption('D');

    expect(screen.getByText('Sounds in D · no capo')).toBeOnTheScreen();
  });

  test('spelling by degree is remembered', async () => {
    const services = await enterSong('D C G A');
    await pressRepeatedly('Down a semitone', 2);
    await pressButton('Sharps and flats');
    await toggleSwitch('Spell chords like a songbook');

    await relaunchApp(services);
    await pressButton('Chord Transposer');

    expect(getResultRow('C Bb F G')).toBeOnTheScreen();
  });
});

describe('capo', () => {
  test('a suggested fret states the sounding key and the shapes', async () => {
    await enterSong('F C Dm Bb');

    await selectOption('Capo');
    await selectOption('Capo 5');

    expect(screen.getByText('Sounds in F · capo 5 · play C shapes')).toBeOnTheScreen();
  });

  test('moving the capo marks the pasted capo line', async () => {
    await enterSong('Capo 2\nG C D');

    await selectOption('Capo');
    await pressButton('Capo down a fret');

    expect(screen.getByLabelText('No longer applies: Capo 2')).toHaveTextContent('Capo 2');
  });

  test('a diagram plays at the pitch behind the capo', async () => {
    const { notePlayer } = await enterSong('Capo 2\nG C D');

    await pressButton('Play G');

    expect(notePlayer.calls[0]).toMatchObject({
      string: 6,
      fret: 3,
      tuningPitches: [42, 47, 52, 57, 61, 66],
    });
  });
});

describe('result', () => {
  test('names an unparseable token', async () => {
    await enterSong('G Xzz');

    expect(screen.getByRole('alert', { name: 'Not recognised, so kept as written: Xzz' })).toBeOnTheScreen();
  });

  test('warns that tablature is not transposed', async () => {
    await enterSong('G\ne|--3--|');

    await pressButton('Up a semitone');

    expect(screen.getByRole('alert', { name: 'The tab still shows the original frets.' })).toBeOnTheScreen();
  });

  test('Copy sends the transposed text', async () => {
    const { textTransfer } = await enterSong('[G]Seven [D]lanterns');
    await pressRepeatedly('Up a semitone', 2);

    await pressButton('Copy');

    expect(textTransfer.copyText).toHaveBeenCalledWith('[A]Seven [E]lanterns');
  });

  test('Share states a capo that the text does not', async () => {
    const { textTransfer } = await enterSong('Ab Db');
    await selectOption('Capo');
    await pressButton('Capo up a fret');

    await pressButton('Share');

    expect(textTransfer.shareText).toHaveBeenCalledWith('Sounds in Ab · capo 1 · play G shapes\n\nG C');
  });

  test('a failed share is reported', async () => {
    const { textTransfer } = await enterSong('G');
    textTransfer.shareText.mockRejectedValue(new Error('No activity'));

    await pressButton('Share');

    expect(screen.getByRole('alert', { name: /^Couldn't share/ })).toBeOnTheScreen();
  });
});

describe('Stage view', () => {
  test('keeps the screen awake until it closes', async () => {
    const { wakeLock } = await enterSong('G D');

    await pressButton('Stage view');
    expect(wakeLock.activeTags.size).toBe(1);

    await pressButton('Close Stage view');
    expect(wakeLock.activeTags.size).toBe(0);
  });

  test('enlarges the text', async () => {
    await enterSong('G D');
    await pressButton('Stage view');

    await pressButton('Increase text size');

    expect(getResultRow('G D')).toHaveStyle({ fontSize: 22 });
  });
});
