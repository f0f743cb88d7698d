export function fromHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/[0-9a-f]{2}/gi) ?? [], (pair) => parseInt(pair, 16));
}

export function toHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Little-endian, or undefined where the packet ends too soon. */
export function uint(bytes: Uint8Array, offset: number, size: number): number | undefined {
  if (offset + size > bytes.length) return undefined;
  return bytes.subarray(offset, offset + size).reduceRight((value, byte) => value * 256 + byte, 0);
}

export function uintBE(bytes: Uint8Array, offset: number, size: number): number | undefined {
  if (offset + size > bytes.length) return undefined;
  return bytes.subarray(offset, offset + size).reduce((value, byte) => value * 256 + byte, 0);
}

export function sint(bytes: Uint8Array, offset: number, size: number): number | undefined {
  const value = uint(bytes, offset, size);
  const span = 256 ** size;
  return value !== undefined && value >= span / 2 ? value - span : value;
}

export function littleEndian(value: number, size: number): number[] {
  return Array.from({ length: size }, (_, index) => (Math.round(value) >> (8 * index)) & 0xff);
}

export function bigEndian(value: number, size: number): number[] {
  return littleEndian(value, size).reverse();
}

export function byteSum(bytes: Iterable<number>): number {
  return [...bytes].reduce((sum, byte) => sum + byte, 0) & 0xff;
}

export function hasBit(flags: number, bit: number): boolean {
  return ((flags >>> bit) & 1) === 1;
}

/** The full form of a Bluetooth SIG short UUID. */
export function sigUuid(short: string): string {
  return `0000${short}-0000-1000-8000-00805f9b34fb`;
}
