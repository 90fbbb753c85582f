// A replacement for expo-audio 57.0.5, written from its Swift and Kotlin source. Where the platforms differ, it has
// the behavior that demands more of the adapters, which is usually that of iOS.

const DEACTIVATION_DELAY_MS = 100;
const STREAM_START_DURATION_MS = 20;

/** The state of the native side. `objects` lists every player, playlist and stream ever created. */
export const nativeAudio = {};

export function resetNativeAudio() {
  Object.assign(nativeAudio, {
    objects: [],
    registry: new Set(),
    mode: null,
    category: 'ambient',
    isSessionActive: false,
    isSessionDenied: false,
    isMicrophoneBusy: false,
    permission: 'granted',
  });
}

/** Returns the objects that still hold a native resource or a listener. */
export function listLiveObjects() {
  return nativeAudio.objects.filter(
    (object) =>
      !object.isReleased ||
      object.isStreaming ||
      object.listeners.size > 0 ||
      nativeAudio.registry.has(object),
  );
}

/** Pauses everything with no event but the status, and returns the function that ends the call and resumes it. */
export function beginPhoneCall() {
  const playables = [...nativeAudio.registry].filter(({ playing }) => playing);
  playables.forEach((playable) => playable.emitStatus({ playing: false }));
  return () =>
    playables.filter((playable) => nativeAudio.registry.has(playable)).forEach((playable) => playable.play());
}

class SharedObject {
  listeners = new Set();
  isReleased = false;

  constructor() {
    nativeAudio.objects.push(this);
  }

  assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }

  addListener(eventName, listener) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(emittedName, payload) {
    for (const { eventName, listener } of this.listeners) if (eventName === emittedName) listener(payload);
  }

  release() {
    this.isReleased = true;
  }
}

class Playable extends SharedObject {
  playing = false;

  constructor(statusEventName) {
    super();
    this.statusEventName = statusEventName;
    nativeAudio.registry.add(this);
  }

  get currentTime() {
    throw new Error('Reading currentTime blocks JavaScript on Android');
  }

  get isAudible() {
    return this.playing && nativeAudio.isSessionActive && nativeAudio.category === 'playback';
  }

  play() {
    this.assertNotReleased();
    if (nativeAudio.isSessionDenied) throw new Error('Session activation failed');
    nativeAudio.isSessionActive = true;
    this.playing = true;
  }

  pause() {
    this.assertNotReleased();
    this.playing = false;
  }

  unregister() {
    this.assertNotReleased();
    nativeAudio.registry.delete(this);
  }

  emitStatus(fields) {
    this.playing = fields.playing ?? this.playing;
    this.emit(this.statusEventName, {
      playing: this.playing,
      currentTime: 0,
      currentIndex: 0,
      isBuffering: false,
      didJustFinish: false,
      ...fields,
    });
  }
}

class AudioPlayer extends Playable {
  loop = false;
  lockScreenMetadata = null;

  constructor({ uri }, { keepAudioSessionActive }) {
    super('playbackStatusUpdate');
    Object.assign(this, { uri, keepAudioSessionActive });
  }

  pause() {
    super.pause();
    if (this.keepAudioSessionActive) return;
    setTimeout(() => (nativeAudio.isSessionActive = false), DEACTIVATION_DELAY_MS);
  }

  remove() {
    this.unregister();
  }

  setActiveForLockScreen(isActive, metadata) {
    this.lockScreenMetadata = isActive ? metadata : null;
  }
}

// It has no `insert` or `remove`, because on iOS they restart the current item.
class AudioPlaylist extends Playable {
  uris = [];

  constructor({ sources, loop }) {
    super('playlistStatusUpdate');
    this.loop = loop;
    sources.forEach((source) => this.add(source));
  }

  add(source) {
    this.assertNotReleased();
    if (typeof source.uri !== 'string') throw new TypeError('source must be an object with a uri');
    this.uris.push(source.uri);
  }

  destroy() {
    this.unregister();
  }

  advanceToTrack(currentIndex) {
    this.emit('trackChanged', { previousIndex: currentIndex - 1, currentIndex });
    this.emitStatus({ currentIndex });
  }
}

class AudioStream extends SharedObject {
  isStreaming = false;

  constructor(options) {
    super();
    this.options = options;
  }

  async start() {
    await new Promise((resolve) => setTimeout(resolve, STREAM_START_DURATION_MS));
    if (nativeAudio.permission !== 'granted') throw new Error('Recording permission has not been granted');
    nativeAudio.category = 'record';
    if (nativeAudio.isMicrophoneBusy) throw new Error('Failed to start the audio stream');
    nativeAudio.isSessionActive = true;
    this.isStreaming = true;
  }

  stop() {
    this.assertNotReleased();
    if (this.isStreaming) nativeAudio.isSessionActive = false;
    this.isStreaming = false;
  }

  emitBuffer(samples, { sampleRate = 48_000, channels = 1 } = {}) {
    this.emit('audioStreamBuffer', {
      data: Float32Array.from(samples).buffer,
      sampleRate,
      channels,
      timestamp: 0,
    });
  }
}

export const AudioModule = { AudioStream };
export const createAudioPlayer = (source, options) => new AudioPlayer(source, options);
export const createAudioPlaylist = (options) => new AudioPlaylist(options);
export const getRecordingPermissionsAsync = async () => ({ status: nativeAudio.permission });

export async function requestRecordingPermissionsAsync() {
  if (nativeAudio.permission === 'undetermined') nativeAudio.permission = 'granted';
  return getRecordingPermissionsAsync();
}

export async function setAudioModeAsync(mode) {
  if (nativeAudio.isSessionDenied) throw new Error('Failed to set the session category');
  nativeAudio.mode = mode;
  nativeAudio.category = mode.playsInSilentMode ? 'playback' : 'ambient';
}
