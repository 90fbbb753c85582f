import { Directory, File, Paths } from 'expo-file-system';

import { SAMPLE_RATE } from '../../constants/audio';
import { encodeWav } from '../../lib/audio/wav';

const MAX_IDLE_FILE_COUNT = 8;
// Very short clips are reported to be silent on Android.
const MIN_SAMPLE_COUNT = SAMPLE_RATE;

function padClip(samples) {
  if (samples.length >= MIN_SAMPLE_COUNT) return samples;
  const paddedSamples = new Int16Array(MIN_SAMPLE_COUNT);
  paddedSamples.set(samples);
  return paddedSamples;
}

function deleteFile(file) {
  if (file.exists) file.delete();
}

/** Creates a bounded cache of WAV files. Players need files because iOS leaks one file per `data:` URI. */
export function createClipFiles() {
  // Keyed by the identity of the Int16Array, least recently used first.
  const entries = new Map();
  let directory = null;
  let fileCount = 0;

  function writeFile(samples) {
    if (!directory) {
      directory = new Directory(Paths.cache, 'clips');
      // Files from an earlier launch have no entry.
      if (directory.exists) directory.delete();
    }
    directory.create({ idempotent: true });
    const file = new File(directory, `${fileCount++}.wav`);
    file.write(encodeWav(padClip(samples), SAMPLE_RATE));
    return file;
  }

  function evictIdleFiles() {
    const idleEntries = [...entries].filter(([, { referenceCount }]) => referenceCount === 0);
    for (const [samples, { file }] of idleEntries.slice(0, -MAX_IDLE_FILE_COUNT)) {
      entries.delete(samples);
      deleteFile(file);
    }
  }

  return {
    /** Returns the file for `samples`, which is not evicted until `releaseFile` is called. */
    acquireFile(samples) {
      const entry = entries.get(samples) ?? { file: null, referenceCount: 0 };
      // The system can clear the cache directory while the app runs.
      if (!entry.file?.exists) entry.file = writeFile(samples);
      entry.referenceCount++;
      entries.delete(samples);
      entries.set(samples, entry);
      return {
        uri: entry.file.uri,
        releaseFile() {
          entry.referenceCount--;
          evictIdleFiles();
        },
      };
    },

    /** Returns a file for audio that is played only once. `releaseFile` deletes it. */
    createTemporaryFile(samples) {
      const file = writeFile(samples);
      return { uri: file.uri, releaseFile: () => deleteFile(file) };
    },
  };
}
