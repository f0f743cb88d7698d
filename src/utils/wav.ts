const HEADER_BYTES = 44;

/** Joins mono samples from −1 to 1 into a 16-bit WAV file of at most `maxSeconds`. */
export function encodeWav(chunks: Float32Array[], sampleRate: number, maxSeconds: number): ArrayBuffer {
  const frames = Math.min(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
    Math.floor(maxSeconds * sampleRate),
  );
  const view = new DataView(new ArrayBuffer(HEADER_BYTES + 2 * frames));
  const tag = (at: number, name: string): void =>
    [...name].forEach((letter, index) => view.setUint8(at + index, letter.charCodeAt(0)));
  tag(0, 'RIFF');
  view.setUint32(4, view.byteLength - 8, true);
  tag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, 1, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, 2 * sampleRate, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  tag(36, 'data');
  view.setUint32(40, 2 * frames, true);
  let at = HEADER_BYTES;
  for (const chunk of chunks) {
    for (let index = 0; index < chunk.length && at < view.byteLength; index++, at += 2) {
      view.setInt16(at, Math.max(-1, Math.min(1, chunk[index] ?? 0)) * 32_767, true);
    }
  }
  return view.buffer;
}
