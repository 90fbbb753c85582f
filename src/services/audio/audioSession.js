import { setAudioModeAsync } from 'expo-audio';

// Every field is explicit because the native defaults differ from the documented ones on iOS.
const PLAYBACK_AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: true,
  allowsRecording: false,
};

/** Creates the owner of the native audio session. */
export function createAudioSession() {
  let playbackModePromise = null;

  return {
    /** Resolves when the session is in playback mode. A failure is retried by the next call. */
    async preparePlayback() {
      playbackModePromise ??= setAudioModeAsync(PLAYBACK_AUDIO_MODE);
      try {
        await playbackModePromise;
      } catch (error) {
        playbackModePromise = null;
        throw error;
      }
    },
  };
}
