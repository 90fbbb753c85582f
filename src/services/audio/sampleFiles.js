import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { SAMPLE_ASSET_LOADERS } from '../../../assets/samples';

/** Reads the bytes of a bundled recording. `samplePitch` is one of SAMPLE_PITCHES. */
export async function readSampleFile(timbre, samplePitch) {
  const asset = await Asset.fromModule(SAMPLE_ASSET_LOADERS[timbre][samplePitch]()).downloadAsync();
  return new File(asset.localUri).bytes();
}
