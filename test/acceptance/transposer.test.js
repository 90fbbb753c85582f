import { selectOption } from '../support/appDriver';
import { enterSong, getResultRow, pressRepeatedly } from '../support/transposerDriver';

test('check 3: G D Em C shifted by +2 is A E F#m D', async () => {
  await enterSong('G D Em C');

  await pressRepeatedly('Up a semitone', 2);

  expect(getResultRow('A E F#m D')).toBeOnTheScreen();
});

test('check 4: A E F#m D with capo 2 is G D Em C', async () => {
  await enterSong('A E F#m D');

  await selectOption('Capo');
  await pressRepeatedly('Capo up a fret', 2);

  expect(getResultRow('G D Em C')).toBeOnTheScreen();
});
