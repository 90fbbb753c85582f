import { randomUUID } from 'node:crypto';

import { createRecordingNotePlayer } from '../../dev/recordingNotePlayer';
import { composeServices } from '../../src/services/composeServices';
import { createManualAudioOutput } from './manualAudioOutput';
import { createMemoryBackupFiles } from './memoryBackupFiles';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import { createReplayMicrophone } from './replayMicrophone';
import { readSampleFileFromDisk } from './sampleFiles';

/** Creates the real services on fake adapters. `adapterOverrides` replaces any adapter. */
export function createTestServices(adapterOverrides = {}) {
  const activeTags = new Set();
  const services = composeServices({
    keyValueStore: createMemoryKeyValueStore(),
    audioOutput: createManualAudioOutput(),
    microphone: createReplayMicrophone(),
    readSampleFile: readSampleFileFromDisk,
    backupFiles: createMemoryBackupFiles(),
    createId: randomUUID,
    haptics: { triggerImpact: jest.fn() },
    wakeLock: {
      activeTags,
      acquireLock: (tag) => activeTags.add(tag),
      releaseLock: (tag) => void activeTags.delete(tag),
    },
    textTransfer: {
      copyText: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
      readClipboardText: jest.fn(async () => ''),
    },
    ...adapterOverrides,
  });
  return { ...services, notePlayer: createRecordingNotePlayer(services.notePlayer) };
}
