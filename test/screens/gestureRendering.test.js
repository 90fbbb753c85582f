import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import App from '../../App';
import { createRange } from '../../src/lib/collections';
import { createTestServices } from '../fakes/testServices';
import { advanceTime, getCellLabelPattern, pressButton } from '../support/appDriver';

const FRAME_INDEXES = createRange(1, 60);

/** Opens a tool, and returns a mock that is called on each later React commit. */
async function profileTool(toolTitle) {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={createTestServices()} />
    </Profiler>,
  );
  await advanceTime();
  await pressButton(toolTitle);
  await advanceTime(1000);
  return onRender.mockClear();
}

test('scrolling the neck causes no React commit', async () => {
  const onRender = await profileTool('Scales');
  const cell = screen.getByLabelText(getCellLabelPattern(1, 1));

  for (const frameIndex of FRAME_INDEXES) {
    fireEvent.scroll(cell, { nativeEvent: { contentOffset: { x: 10 * frameIndex, y: 0 } } });
    await advanceTime(16);
  }

  expect(onRender).not.toHaveBeenCalled();
});

test('turning the wheel causes no React commit before the release', async () => {
  const onRender = await profileTool('Circle of Fifths');
  const { onBegin, onUpdate } = getByGestureTestId('wheel-drag').handlers;

  onBegin({ x: 150, y: 90 });
  for (const frameIndex of FRAME_INDEXES) {
    onUpdate({ x: 150 + frameIndex, y: 90 });
    await advanceTime(20);
  }

  expect(screen.getByLabelText('Circle of fifths')).toHaveAnimatedStyle({ transform: [{ rotate: '45deg' }] });
  expect(onRender).not.toHaveBeenCalled();
});
