import { roundTo } from '../units';
import type { DeviceAction } from '../voice/intents';
import type { Device } from './models';
import type { Command, DeviceReport, Range } from './report';

export const DESK_RANGE: Range = { min: 60, max: 125 };
export const DEFAULT_PRESETS = [72, 110, 118];
export const MAX_SPEED_KMH = 6;
export const SPEED_STEP_KMH = 0.5;
const NUDGE_CM = 5;

export type DeviceSettings = Pick<Device, 'type' | 'presets' | 'minCm' | 'maxCm' | 'correctionCm'> &
  Partial<Pick<Device, 'keypadUnit' | 'scaleUser' | 'scalePin'>>;

/** Stop is not here: no rule applies to it. */
export interface Wish {
  action: Exclude<DeviceAction, 'stop'>;
  value?: number;
}

export type Refusal =
  | 'offline'
  | 'unsupported'
  | 'needsValue'
  | 'needsRange'
  | 'noPreset'
  | 'notRunning'
  | 'alreadyRunning'
  | 'stopping'
  | 'atLimit'
  | 'stale';

export interface Allowed {
  command: Command;
  /** What will be sent, and what was asked if that differs. */
  amount?: { unit: 'cm' | 'percent' | 'kmh' | 'level'; value: number; asked?: number };
}

export type Ruling = Allowed | { refusal: Refusal };

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function heightOf(device: DeviceSettings, { heightCm }: DeviceReport): number | undefined {
  return heightCm === undefined ? undefined : heightCm + device.correctionCm;
}

/** The overlap of the user's range and the lift's own, in corrected centimetres. */
export function travelOf(device: DeviceSettings, { lowestCm, highestCm }: DeviceReport): Range | undefined {
  const usual = device.type === 'desk' ? DESK_RANGE : { min: -Infinity, max: Infinity };
  const min = Math.max(device.minCm ?? usual.min, (lowestCm ?? -Infinity) + device.correctionCm);
  const max = Math.min(device.maxCm ?? usual.max, (highestCm ?? Infinity) + device.correctionCm);
  return Number.isFinite(max - min) && min < max ? { min, max } : undefined;
}

export function percentOf(cm: number, { min, max }: Range): number {
  return clamp(Math.round(((cm - min) / (max - min)) * 100), { min: 0, max: 100 });
}

/** Centimetres for a desk, and percent for the other lifts. */
export function presetsOf({ type, presets }: DeviceSettings): number[] {
  return presets ?? (type === 'desk' ? DEFAULT_PRESETS : [0, 50, 100]);
}

function amount(unit: NonNullable<Allowed['amount']>['unit'], value: number, asked: number): Allowed['amount'] {
  return { unit, value, asked: Math.abs(value - asked) > 0.05 ? asked : undefined };
}

function ruleOnMove(device: DeviceSettings, report: DeviceReport, { action, value }: Wish): Ruling {
  const height = heightOf(device, report);
  if (height === undefined) return { refusal: 'unsupported' };
  const travel = travelOf(device, report);
  if (!travel) return { refusal: 'needsRange' };
  const span = travel.max - travel.min;
  const isDesk = device.type === 'desk';

  let asked = value;
  if (action === 'preset') asked = presetsOf(device)[(value ?? 0) - 1];
  if (action === 'raise') asked = height + Math.abs(value ?? NUDGE_CM);
  if (action === 'lower') asked = height - Math.abs(value ?? NUDGE_CM);
  if (asked === undefined) return { refusal: action === 'preset' ? 'noPreset' : 'needsValue' };

  const inPercent = action === 'setPosition' || (action === 'preset' && !isDesk);
  const cm = clamp(inPercent ? travel.min + (asked / 100) * span : asked, travel);
  // From outside the range, a clamp would send "raise" downwards.
  if ((action === 'raise' && cm <= height) || (action === 'lower' && cm >= height)) return { refusal: 'atLimit' };
  const command: Command = { kind: 'move', cm: cm - device.correctionCm };
  if (inPercent) return { command, amount: amount('percent', percentOf(cm, travel), Math.round(asked)) };
  return { command, amount: amount('cm', cm, asked) };
}

function ruleOnSpeed(report: DeviceReport, { action, value }: Wish): Ruling {
  const { speedRange, speedKmh = 0 } = report;
  if (!speedRange) return { refusal: 'unsupported' };
  if (report.stopping) return { refusal: 'stopping' };
  if (!report.running) return { refusal: 'notRunning' };
  const onStep = (kmh: number): number => Math.round(kmh / SPEED_STEP_KMH) * SPEED_STEP_KMH;
  const asked =
    action === 'setSpeed' ? value : onStep(speedKmh) + (action === 'faster' ? SPEED_STEP_KMH : -SPEED_STEP_KMH);
  if (asked === undefined) return { refusal: 'needsValue' };
  const range = { min: Math.max(speedRange.min, SPEED_STEP_KMH), max: Math.min(speedRange.max, MAX_SPEED_KMH) };
  if (range.min > range.max) return { refusal: 'unsupported' };
  const kmh = roundTo(clamp(onStep(asked), range), 2);
  if ((action === 'faster' && kmh <= speedKmh) || (action === 'slower' && kmh >= speedKmh))
    return { refusal: 'atLimit' };
  return { command: { kind: 'speed', kmh }, amount: amount('kmh', kmh, asked) };
}

function ruleOnResistance({ resistanceRange, resistance }: DeviceReport, { action, value }: Wish): Ruling {
  if (!resistanceRange) return { refusal: 'unsupported' };
  const now = resistance ?? resistanceRange.min;
  const asked = action === 'setResistance' ? value : now + (action === 'faster' || action === 'raise' ? 1 : -1);
  if (asked === undefined) return { refusal: 'needsValue' };
  const level = clamp(Math.round(asked), resistanceRange);
  return { command: { kind: 'resistance', level }, amount: amount('level', level, asked) };
}

/** The rules that touch and voice share. `report` is absent unless the device is connected. */
export function rule(device: DeviceSettings, report: DeviceReport | undefined, wish: Wish): Ruling {
  if (!report) return { refusal: 'offline' };
  if (wish.value !== undefined && !Number.isFinite(wish.value)) return { refusal: 'needsValue' };
  const isTrainer = device.type === 'bike' || device.type === 'elliptical';
  switch (wish.action) {
    case 'raise':
    case 'lower':
      return isTrainer ? ruleOnResistance(report, wish) : ruleOnMove(device, report, wish);
    case 'setHeight':
    case 'setPosition':
    case 'preset':
      return ruleOnMove(device, report, wish);
    case 'faster':
    case 'slower':
      return isTrainer ? ruleOnResistance(report, wish) : ruleOnSpeed(report, wish);
    case 'setSpeed':
      return ruleOnSpeed(report, wish);
    case 'setResistance':
      return ruleOnResistance(report, wish);
    case 'start':
      if (!isTrainer && !(report.speedRange && report.speedRange.min <= MAX_SPEED_KMH))
        return { refusal: 'unsupported' };
      if (report.stopping && !isTrainer) return { refusal: 'stopping' };
      return report.running || report.moving ? { refusal: 'alreadyRunning' } : { command: { kind: 'start' } };
    case 'powerOn':
    case 'powerOff':
      if (report.powered === undefined) return { refusal: 'unsupported' };
      return { command: { kind: 'power', on: wish.action === 'powerOn' } };
  }
}
