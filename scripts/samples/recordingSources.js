// Reads each source of guitar recordings as a list of { pitch, sampleRate, samples }.
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { SoundFont2 } from 'soundfont2';
import { Note } from 'tonal';
import { WaveFile } from 'wavefile';

const STEEL_GUITAR_PROGRAM = 25;
const OVERRIDING_ROOT_KEY_GENERATOR = 58;
// The zone above this pitch reuses a nylon recording.
const MAX_STEEL_PITCH = 76;
const STEEL_DURATION_SEC = 6;
const LOOP_DECAY_DB_PER_SEC = 12;

/** Lists files named after their note, such as "Fs3.wav" for F#3. */
function listNoteFiles(directory, extension) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => ({
      noteName: basename(fileName, extension).replace('s', '#'),
      bytes: readFileSync(join(directory, fileName)),
    }));
}

export async function readNylonRecordings(directory) {
  const { MPEGDecoder } = await import('mpg123-decoder');
  const recordings = [];
  for (const { noteName, bytes } of listNoteFiles(directory, '.mp3')) {
    const decoder = new MPEGDecoder();
    await decoder.ready;
    const { channelData, sampleRate } = decoder.decode(bytes);
    decoder.free();
    // The source's D5.mp3 is a recording of D#5.
    recordings.push({
      pitch: Note.midi(noteName === 'D5' ? 'D#5' : noteName),
      sampleRate,
      samples: channelData[0],
    });
  }
  return recordings;
}

export function readClassicalRecordings(directory) {
  const isPitchShiftedCopy = ({ noteName }) => noteName === 'D2' || noteName === 'D#2';
  return listNoteFiles(directory, '.wav')
    .filter((file) => !isPitchShiftedCopy(file))
    .map(({ noteName, bytes }) => {
      const wav = new WaveFile(bytes);
      const channels = wav.getSamples();
      const samples = wav.fmt.numChannels === 1 ? channels : channels[0];
      return { pitch: Note.midi(noteName), sampleRate: wav.fmt.sampleRate, samples };
    });
}

/** A SoundFont recording ends in a short loop. Repeats the loop with an exponential decay. */
function unrollLoop({ data, header: { startLoop, endLoop, sampleRate } }) {
  return Float64Array.from({ length: STEEL_DURATION_SEC * sampleRate }, (_, index) => {
    if (index < endLoop) return data[index];
    const gain = 10 ** ((-LOOP_DECAY_DB_PER_SEC * (index - endLoop)) / sampleRate / 20);
    return gain * data[startLoop + ((index - startLoop) % (endLoop - startLoop))];
  });
}

export function readSteelRecordings(soundFontPath) {
  const { presets } = new SoundFont2(readFileSync(soundFontPath));
  const preset = presets.find(({ header }) => header.bank === 0 && header.preset === STEEL_GUITAR_PROGRAM);
  return preset.zones[0].instrument.zones
    .map(({ generators, sample }) => ({
      pitch: generators[OVERRIDING_ROOT_KEY_GENERATOR].value,
      sampleRate: sample.header.sampleRate,
      samples: unrollLoop(sample),
    }))
    .filter(({ pitch }) => pitch <= MAX_STEEL_PITCH);
}
