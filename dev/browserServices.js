import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';

import { SAMPLE_ASSET_LOADERS } from '../assets/samples';
import { composeServices } from '../src/services/composeServices';
import { createBrowserAudioOutput } from './browserAudioOutput';
import { BROWSER_BACKUP_FILES } from './browserBackupFiles';
import { BROWSER_MICROPHONE } from './browserMicrophone';
import { createRecordingNotePlayer } from './recordingNotePlayer';

async function readSampleFile(timbre, samplePitch) {
  const response = await fetch(Asset.fromModule(SAMPLE_ASSET_LOADERS[timbre][samplePitch]()).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Creates the services for the browser preview. `window.playedNotes` lists the `playNote` calls. */
export function createBrowserServices() {
  const copyText = (text) => navigator.clipboard.writeText(text);
  const services = composeServices({
    keyValueStore: AsyncStorage,
    audioOutput: createBrowserAudioOutput(),
    microphone: BROWSER_MICROPHONE,
    readSampleFile,
    backupFiles: BROWSER_BACKUP_FILES,
    createId: () => crypto.randomUUID(),
    haptics: { triggerImpact() {} },
    wakeLock: { acquireLock() {}, releaseLock() {} },
    textTransfer: { copyText, shareText: copyText, readClipboardText: () => navigator.clipboard.readText() },
  });
  const notePlayer = createRecordingNotePlayer(services.notePlayer);
  window.playedNotes = notePlayer.calls;
  return { ...services, notePlayer };
}
