/** Wraps a note player so that every `playNote` call is appended to `calls` and then forwarded. */
export function createRecordingNotePlayer(notePlayer) {
  const calls = [];
  return {
    ...notePlayer,
    calls,
    playNote(string, fret, timbre, when, tuningPitches, durationSec) {
      calls.push({ string, fret, timbre, when, tuningPitches, durationSec });
      return notePlayer.playNote(string, fret, timbre, when, tuningPitches, durationSec);
    },
  };
}
