import { readFileSync } from 'node:fs';

/** Reads a bundled recording relative to the repository root. It is synchronous, so it needs no real timers. */
export async function readSampleFileFromDisk(timbre, samplePitch) {
  return new Uint8Array(readFileSync(`assets/samples/${timbre}/${samplePitch}.wav`));
}
