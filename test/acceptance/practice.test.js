import { SAMPLE_RATE } from '../../src/constants/audio';
import { openTool, pressButton } from '../support/appDriver';
import { concatenateChunks } from '../support/audioAnalysis';
import { advanceAudio } from '../support/audioDriver';
import { getPromptText } from '../support/drillDriver';

const COUNT_IN_SEC = 4;
const PROMPT_START_TIMES_SEC = [4, 6, 8, 10];

// The default setups are at 60 BPM, on string 6 and on strings 1-2-3.
describe.each([
  ['Note Practice', /^[A-G] on string 6$/],
  ['Triad Practice', /^[A-G] maj, root pos, strings 1-2-3$/],
])('%s at 60 BPM and 2 beats per prompt', (toolTitle, promptPattern) => {
  async function startTwoBeatDrill() {
    const services = await openTool(toolTitle);
    await pressButton('Decrease beats per prompt');
    await pressButton('Decrease beats per prompt');
    await pressButton('Start');
    return services;
  }

  test('check 8: a new prompt on the selected strings appears every 2 s', async () => {
    const services = await startTwoBeatDrill();
    await advanceAudio(services, COUNT_IN_SEC);
    const changeTimesSec = [];
    let previousText = null;

    for (let timeSec = COUNT_IN_SEC; timeSec < 12; timeSec += 0.25) {
      const text = getPromptText();
      expect(text).toMatch(promptPattern);
      if (text !== previousText) changeTimesSec.push(timeSec);
      previousText = text;
      await advanceAudio(services, 0.25);
    }

    expect(changeTimesSec).toEqual(PROMPT_START_TIMES_SEC);
  });

  test('check 8: a sound starts with each prompt', async () => {
    const { audioOutput } = await startTwoBeatDrill();
    const samples = concatenateChunks(audioOutput.queues[0].chunks);
    const getPeak = (startSec) =>
      Math.max(...samples.subarray(startSec * SAMPLE_RATE, (startSec + 0.1) * SAMPLE_RATE));

    const attackTimesSec = PROMPT_START_TIMES_SEC.filter(
      (timeSec) => getPeak(timeSec + 0.05) > 2 * getPeak(timeSec - 0.1),
    );

    expect(attackTimesSec).toEqual(PROMPT_START_TIMES_SEC);
  });
});
