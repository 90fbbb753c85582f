// Sample data is copied without byte swapping: WAV and every supported processor are little-endian.
const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;

function createHeader(sampleCount, sampleRate) {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const writeAscii = (offset, text) =>
    header.set(
      [...text].map((character) => character.charCodeAt(0)),
      offset,
    );
  const dataByteCount = sampleCount * BYTES_PER_SAMPLE;
  writeAscii(0, 'RIFF');
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  writeAscii(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeAscii(36, 'data');
  view.setUint32(40, dataByteCount, true);
  return header;
}

/**
 * Encodes mono 16-bit PCM as a WAV file.
 * @param {Int16Array} samples
 * @param {number} sampleRate Hertz.
 * @returns {Uint8Array}
 */
export function encodeWav(samples, sampleRate) {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
  bytes.set(createHeader(samples.length, sampleRate));
  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
  return bytes;
}

/**
 * Decodes a file written by `encodeWav`.
 * @param {Uint8Array} bytes
 * @param {number} sampleRate The expected rate, in hertz.
 * @returns {Int16Array}
 * @throws {Error} When the file is truncated or has another format.
 */
export function decodeWav(bytes, sampleRate) {
  const expectedHeader = createHeader((bytes.length - HEADER_BYTE_COUNT) / BYTES_PER_SAMPLE, sampleRate);
  if (!expectedHeader.every((byte, index) => byte === bytes[index])) {
    throw new Error(
      `bytes must be a mono 16-bit WAV file at ${sampleRate} Hz, received ${bytes.length} bytes with another header`,
    );
  }
  return new Int16Array(
    bytes.buffer.slice(bytes.byteOffset + HEADER_BYTE_COUNT, bytes.byteOffset + bytes.length),
  );
}
