import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, openTool, pressButton, selectOption } from '../support/appDriver';

// Without a layout event, the wheel is 300 points wide.
function getWheelPoint(angleDeg, radius) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: 150 + radius * Math.sin(angleRad), y: 150 - radius * Math.cos(angleRad) };
}

async function performGesture(testId, points) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), points));
  await advanceTime(1000);
}

const dragWheel = (...anglesDeg) =>
  performGesture(
    'wheel-drag',
    anglesDeg.map((angleDeg) => getWheelPoint(angleDeg, 130)),
  );

test('selects the key that a drag leaves nearest to the top', async () => {
  await openTool('Circle of Fifths');

  await dragWheel(0, -10, -40, -70, -70);

  expect(screen.getByText('2 sharps: F# C#')).toBeOnTheScreen();
});

test('snaps to a whole sector after a drag across 6 o’clock', async () => {
  await openTool('Circle of Fifths');

  await dragWheel(160, 170, 190, 200, 200);

  expect(screen.getByLabelText('Circle of fifths')).toHaveAnimatedStyle({ transform: [{ rotate: '30deg' }] });
});

test('selects a minor key with a tap on the middle ring', async () => {
  await openTool('Circle of Fifths');

  await performGesture('wheel-tap', [getWheelPoint(30, 96)]);

  expect(screen.getByRole('heading', { name: 'E minor' })).toBeOnTheScreen();
});

test('selects a key with a screen reader', async () => {
  await openTool('Circle of Fifths');

  fireEvent(screen.getByRole('radio', { name: 'Eb' }), 'accessibilityAction');

  expect(screen.getByText('3 flats: Bb Eb Ab')).toBeOnTheScreen();
});

test('turns by one key with a button', async () => {
  await openTool('Circle of Fifths');

  await pressButton('Down a fifth');

  expect(screen.getByRole('radio', { name: 'F, I' })).toBeChecked();
});

test('shifts the highlighted chords with the mode', async () => {
  await openTool('Circle of Fifths');

  await selectOption('Mixolydian');

  expect(screen.getByRole('radio', { name: 'Bb, bVII' })).toBeOnTheScreen();
});

test('names the major key whose chords a mode uses', async () => {
  await openTool('Circle of Fifths');

  await selectOption('Dorian');

  expect(screen.getByText(/Chords of Bb major/)).toBeOnTheScreen();
});

test('plays a chord of the key', async () => {
  const { notePlayer } = await openTool('Circle of Fifths');

  await pressButton('Play Em, iii');

  expect(notePlayer.calls.map(({ fret }) => fret)).toEqual([0, 2, 2, 0, 0, 0]);
});
