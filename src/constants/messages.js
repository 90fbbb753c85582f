// User-facing messages that several tools show.
export const SOUND_UNAVAILABLE_MESSAGE = 'Sound unavailable';
export const PLAYBACK_INTERRUPTED_MESSAGE = 'Playback stopped because the sound was interrupted.';
