/**
 * Converts a frequency to a MIDI number.
 * @param {number} frequencyHz Positive.
 * @param {number} a4Hz Frequency of MIDI 69.
 * @returns {number} Fractional: 0.01 is one cent.
 */
export function convertFrequencyToPitch(frequencyHz, a4Hz) {
  return 12 * Math.log2(frequencyHz / a4Hz) + 69;
}
