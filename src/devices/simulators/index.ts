import type { DeviceType } from '@/core/devices/models';
import { LinakSimulator } from './linak';
import type { Simulator } from './simulator';

export const SIMULATORS = {
  desk: { type: 'desk', make: () => new LinakSimulator() },
} satisfies Record<string, { type: DeviceType; make(): Simulator }>;

export type SimulatorKind = keyof typeof SIMULATORS;
export const SIMULATOR_KINDS = Object.keys(SIMULATORS) as SimulatorKind[];

export function isSimulatorKind(kind: string | null): kind is SimulatorKind {
  return SIMULATOR_KINDS.some((known) => known === kind);
}
