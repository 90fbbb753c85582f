import { createSampleBank } from '../lib/audio/sampleBank';
import { createAudioFocus } from './audio/audioFocus';
import { createNotePlayer } from './notePlayer';
import { createSequencePlayer } from './sequencePlayer';

/** Adds the services that are built on the platform adapters, and are therefore the same everywhere. */
export function composeServices({ readSampleFile, ...adapters }) {
  const { audioOutput } = adapters;
  const sampleBank = createSampleBank(readSampleFile);
  const audioFocus = createAudioFocus();
  return {
    ...adapters,
    sampleBank,
    audioFocus,
    notePlayer: createNotePlayer({ audioOutput, sampleBank }),
    createSequencePlayer: (onInterrupt) => createSequencePlayer({ audioOutput, audioFocus }, onInterrupt),
  };
}
