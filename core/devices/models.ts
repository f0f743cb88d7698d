import { z } from 'zod';
import { instant, integerBetween, numberBetween, recordId, text } from '../models/fields';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';

export const OFFICE_DEVICE_TYPES = ['desk', 'bike', 'stand', 'elliptical', 'mediaWall', 'treadmill'] as const;
export type OfficeDeviceType = (typeof OFFICE_DEVICE_TYPES)[number];
export type DeviceType = OfficeDeviceType | 'sensor';

const MIN_TRAVEL_CM = 5;

/** `state` and `bleId` are left out: they stay on the phone that paired the device. */
export const deviceModel = defineModel({
  resource: 'devices',
  scope: 'own',
  fields: z.object({
    type: z.enum([...OFFICE_DEVICE_TYPES, 'sensor']),
    name: text(60),
    lastSeen: instant.nullable().default(null),
    /** Sitting, standing and walking height. */
    presets: z.array(integerBetween(0, 250)).length(3).nullable().default(null),
    /** The driver's id. It is found again when the device is paired. */
    driver: text(40).nullable().default(null),
    /** Which simulator stands in for the hardware, if one does. */
    simulator: text(40).nullable().default(null),
    /** The user's own limits, which for a stand or a wall are its end points. */
    minCm: numberBetween(0, 250).nullable().default(null),
    maxCm: numberBetween(0, 250).nullable().default(null),
    /** Added to the height that the device reports. */
    correctionCm: numberBetween(-30, 30).default(0),
    /** What the keypad shows, for a lift that does not say. */
    keypadUnit: z.enum(['cm', 'in']).nullable().default(null),
    /** The user's number on a shared scale. */
    scaleUser: integerBetween(0, 254).nullable().default(null),
    /** The consent code that some scales show for that user. */
    scalePin: integerBetween(0, 9999).nullable().default(null),
  }),
  check: ({ minCm, maxCm }) =>
    minCm !== null && maxCm !== null && maxCm - minCm < MIN_TRAVEL_CM
      ? { maxCm: 'The highest position must be well above the lowest.' }
      : undefined,
  lookup: (device) => ({ group: device.type, from: device.name }),
});

export const deviceSessionModel = defineModel({
  resource: 'device-sessions',
  scope: 'own',
  fields: z.object({
    deviceId: recordId,
    startedAt: instant,
    endedAt: instant.nullable().default(null),
    distanceM: numberBetween(0, 1_000_000).default(0),
    calories: numberBetween(0, 100_000).default(0),
    avgHeartRate: integerBetween(30, 220).nullable().default(null),
  }),
  check: ({ startedAt, endedAt }) =>
    endedAt && endedAt < startedAt ? { endedAt: 'A session cannot end before it starts.' } : undefined,
  lookup: (session) => ({ group: session.deviceId, from: session.startedAt }),
});

export type Device = RecordOf<typeof deviceModel>;
export type DeviceSession = RecordOf<typeof deviceSessionModel>;
export type DeviceDraft = DraftOf<typeof deviceModel>;
