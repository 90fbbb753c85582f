import { createSampleBank } from '../lib/audio/sampleBank';
import { createNotePlayer } from './notePlayer';

/** Adds the services that are built on the platform adapters, and are therefore the same everywhere. */
export function composeServices({ readSampleFile, ...adapters }) {
  const sampleBank = createSampleBank(readSampleFile);
  return {
    ...adapters,
    sampleBank,
    notePlayer: createNotePlayer({ audioOutput: adapters.audioOutput, sampleBank }),
  };
}
