import { Linking } from 'react-native';

import { useShowToast } from '../contexts/ToastContext';
import EmptyMessage from './EmptyMessage';

/** Explains `listener.blockingReason` and offers its fix. `listener` is the result of `usePitchListener`. */
export default function MicrophoneMessage({ listener }) {
  const showToast = useShowToast();

  async function openSystemSettings() {
    try {
      await Linking.openSettings();
    } catch {
      showToast("Couldn't open settings. Open them from your home screen instead.");
    }
  }

  const messages = {
    undetermined: {
      icon: 'mic-outline',
      title: 'Let Fretwren hear your guitar',
      message:
        'The microphone picks up the note you play. Nothing is recorded, and no sound leaves your phone.',
      action: { title: 'Continue', onPress: listener.requestPermission },
    },
    denied: {
      icon: 'mic-off-outline',
      title: 'Microphone access is off',
      message:
        'Fretwren needs the microphone to hear your guitar. Allow it in settings. Nothing is recorded.',
      action: { title: 'Open settings', onPress: openSystemSettings },
    },
    stopped: {
      icon: 'mic-off-outline',
      title: 'Not listening',
      message: 'Finish any call or recording, then start again.',
      action: { title: 'Start listening', onPress: listener.restartListening },
    },
  };
  return <EmptyMessage {...messages[listener.blockingReason]} />;
}
