import type { DeviceType } from '@/core/devices/models';
import { FtmsSimulator } from './ftms';
import { JiecangSimulator } from './jiecang';
import { LinakSimulator } from './linak';
import { SensorSimulator } from './sensors';
import type { Simulator } from './simulator';
import { PlugSimulator } from './switchbot';
import { WalkingPadSimulator } from './walkingpad';

export const SIMULATORS = {
  desk: { type: 'desk', make: () => new LinakSimulator() },
  treadmill: { type: 'treadmill', make: () => new FtmsSimulator('treadmill') },
  bike: { type: 'bike', make: () => new FtmsSimulator('bike') },
  elliptical: { type: 'elliptical', make: () => new FtmsSimulator('elliptical') },
  stand: { type: 'stand', make: () => new JiecangSimulator({ min: 10, max: 40 }, 16) },
  wallLift: { type: 'mediaWall', make: () => new JiecangSimulator({ min: 70, max: 120 }, 80) },
  wallPlug: { type: 'mediaWall', make: () => new PlugSimulator() },
  heartRate: { type: 'sensor', make: () => new SensorSimulator('heartRate') },
  thermometer: { type: 'sensor', make: () => new SensorSimulator('temperature') },
  scale: { type: 'sensor', make: () => new SensorSimulator('weight') },
  jiecangDesk: { type: 'desk', make: () => new JiecangSimulator() },
  walkingPad: { type: 'treadmill', make: () => new WalkingPadSimulator() },
} satisfies Record<string, { type: DeviceType; make(): Simulator }>;

export type SimulatorKind = keyof typeof SIMULATORS;
export const SIMULATOR_KINDS = Object.keys(SIMULATORS) as SimulatorKind[];

export function isSimulatorKind(kind: string | null): kind is SimulatorKind {
  return SIMULATOR_KINDS.some((known) => known === kind);
}
