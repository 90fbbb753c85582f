import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Share } from 'react-native';

import { createAudioSession } from './audio/audioSession';
import { createDeviceAudioOutput } from './audio/deviceAudioOutput';
import { createDeviceMicrophone } from './audio/deviceMicrophone';
import { readSampleFile } from './audio/sampleFiles';
import { DEVICE_BACKUP_FILES } from './backupFiles';
import { composeServices } from './composeServices';

/** For calls whose failure the user cannot act on. */
function logRejection(promise, functionName) {
  promise.catch((error) => console.warn(`${functionName} failed: ${error.message}`));
}

/** Creates the services for a phone. */
export function createDeviceServices() {
  const audioSession = createAudioSession();
  logRejection(audioSession.preparePlayback(), 'preparePlayback');

  return composeServices({
    keyValueStore: AsyncStorage,
    audioOutput: createDeviceAudioOutput(audioSession),
    microphone: createDeviceMicrophone(audioSession),
    readSampleFile,
    backupFiles: DEVICE_BACKUP_FILES,
    createId: randomUUID,
    haptics: {
      triggerImpact: () => logRejection(impactAsync(ImpactFeedbackStyle.Light), 'impactAsync'),
    },
    wakeLock: {
      acquireLock: (tag) => logRejection(activateKeepAwakeAsync(tag), 'activateKeepAwakeAsync'),
      releaseLock: (tag) => logRejection(deactivateKeepAwake(tag), 'deactivateKeepAwake'),
    },
    textTransfer: {
      copyText: (text) => Clipboard.setStringAsync(text),
      readClipboardText: () => Clipboard.getStringAsync(),
      shareText: (text) => Share.share({ message: text }),
    },
  });
}
