import { PLUG } from '@/core/devices/codecs/switchbot';
import { Simulator } from './simulator';

export class PlugSimulator extends Simulator {
  protected readonly characteristics = [PLUG.write, PLUG.notify];
  powered = false;

  protected receive(_characteristic: string, [, , op, , , state]: Uint8Array): void {
    if (op === 0x50 && !this.faults.ignoresCommands && !this.faults.refusesControl) this.powered = state === 0x80;
    this.notify(PLUG.notify, [1, this.powered ? 0x80 : 0]);
  }
}
