import { create } from 'zustand';
import { deviceModel, deviceSessionModel, type Device } from '@/core/devices/models';
import type { Workout } from '@/core/devices/workout';
import type { Connection, DeviceStatus } from '../../devices/connection';
import { records } from '../account/current';
import { liveQuery } from '../live';

export interface PairedDevice {
  device: Device;
  status: DeviceStatus;
  workout?: Workout;
}

/** The devices that this phone can reach, by id. */
export const usePaired = create<Record<string, PairedDevice>>(() => ({}));

export const connections = new Map<string, Connection>();

export async function allDevices(): Promise<Device[]> {
  return records().find(deviceModel);
}

export const useDevices = liveQuery([deviceModel], allDevices);
export const useDevice = liveQuery([deviceModel], (id: string) => records().get(deviceModel, id));
export const useDeviceSessions = liveQuery([deviceSessionModel], (id: string, limit: number) =>
  records().find(deviceSessionModel, { group: id, descending: true, limit }),
);

export function useWorkout(id: string): Workout | undefined {
  return usePaired((paired) => paired[id]?.workout);
}

/** Undefined for a device that was paired on another phone. */
export function useDeviceStatus(id: string): DeviceStatus | undefined {
  return usePaired((paired) => paired[id]?.status);
}
