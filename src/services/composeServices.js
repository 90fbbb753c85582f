import { createSampleBank } from '../lib/audio/sampleBank';
import { createAudioFocus } from './audio/audioFocus';
import { createMetronome } from './metronome';
import { createNotePlayer } from './notePlayer';
import { createPitchSource } from './pitchSource';
import { createSequencePlayer } from './sequencePlayer';

/** Adds the services that are built on the platform adapters, and are therefore the same everywhere. */
export function composeServices({ readSampleFile, ...adapters }) {
  const { audioOutput, microphone, haptics } = adapters;
  const sampleBank = createSampleBank(readSampleFile);
  const audioFocus = createAudioFocus();
  const pitchSource = createPitchSource({ microphone, audioFocus });
  return {
    ...adapters,
    sampleBank,
    audioFocus,
    pitchSource,
    haptics: {
      // While the microphone is on, iOS suppresses haptics, and on Android their vibration reaches the detector.
      triggerImpact() {
        if (!pitchSource.isListening()) haptics.triggerImpact();
      },
    },
    metronome: createMetronome({ audioOutput, audioFocus }),
    notePlayer: createNotePlayer({ audioOutput, sampleBank }),
    createSequencePlayer: (onInterrupt) => createSequencePlayer({ audioOutput, audioFocus }, onInterrupt),
  };
}
