import { fromHex, sigUuid } from '../bytes';

const uuid = (start: string): string => `${start}-224d-11e6-9fb8-0002a5d5c51b`;

export const PLUG = {
  service: uuid('cba20d00'),
  write: uuid('cba20002'),
  notify: uuid('cba20003'),
  advertised: sigUuid('fd3d'),
  model: 0x67,
  companyId: 0x0969,
};

export const ASK_POWER = fromHex('57 0f 51 01');

export function encodePower(on: boolean): Uint8Array {
  return Uint8Array.of(0x57, 0x0f, 0x50, 0x01, 0x01, on ? 0x80 : 0x00);
}

export function decodePower([status, state]: Uint8Array): boolean | undefined {
  return status === 1 && (state === 0 || state === 0x80) ? state === 0x80 : undefined;
}
