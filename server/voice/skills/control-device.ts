import type { OfficeDeviceType } from '@/core/devices/models';
import { KM_PER_MILE, roundTo } from '@/core/units';
import type { DeviceAction, DeviceRequest } from '@/core/voice/intents';
import { afterSlip, digitsOf, joinHundreds, SLIP } from '../language/corrections';
import { deviceNamedIn, readDeviceCommand, type DeviceCommand } from '../language/device-grammar';
import { answerFor, type Heard, type Skill } from '../skill';

const NAMES: Record<OfficeDeviceType, string> = {
  desk: 'desk',
  stand: 'monitor stand',
  treadmill: 'treadmill',
  bike: 'bike',
  elliptical: 'elliptical',
  mediaWall: 'media wall',
};
const QUESTIONS: Partial<Record<DeviceAction, string>> = {
  setHeight: 'To what height?',
  preset: 'Which preset: one, two or three?',
  setSpeed: 'To what speed?',
  setResistance: 'To what level?',
  setPosition: 'To what percent?',
};
const DESCRIBED =
  /^(?:raise|lower|set|start|stop|slow down|speed up) (?:the|my) (?!front|help|service|reception)([a-z]+) (desk|treadmill|bike|elliptical)\b/;
const PRESET_NAMES = ['sitting', 'standing', 'walking'];

function commandIn(heard: Heard, said: string): DeviceCommand | undefined {
  const spaced = ` ${said.replace(/,/g, ' ,')} `;
  const own = heard.devices
    .filter(({ type, name }) => type !== 'sensor' && spaced.includes(` ${digitsOf(name)} `))
    .sort((a, b) => b.name.length - a.name.length)[0];
  const noun = own && own.type !== 'sensor' ? NAMES[own.type] : undefined;
  const words = own && noun ? said.replace(digitsOf(own.name), noun) : said;
  const earlier = deviceNamedIn(digitsOf(heard.earlier ?? ''));
  const command = readDeviceCommand(joinHundreds(words), heard.user.units === 'imperial', earlier);
  if (command) return own && words !== said ? { ...command, deviceName: own.name } : command;
  const [, adjective, kind] = DESCRIBED.exec(said) ?? [];
  const described =
    adjective && readDeviceCommand(joinHundreds(said.replace(` ${adjective} `, ' ')), heard.user.units === 'imperial');
  return described ? { ...described, deviceName: `${adjective} ${kind}` } : undefined;
}

function amended(words: string, change: string): string {
  const [from, to] = [deviceNamedIn(words), deviceNamedIn(change)];
  if (from && to) return words.replace(NAMES[from], NAMES[to]);
  if (!/\d/.test(change)) return `${from ? NAMES[from] : ''} ${change}`;
  const amount = change.replace(/^(?:to|by) /, '');
  if (!/\d/.test(words)) return `${words} to ${amount}`;
  return words.replace(/[a-z]/.test(amount) ? /\d.*/ : /\d[\d. ]*\b(?<! )/, amount);
}

function commandOf(heard: Heard): DeviceCommand | undefined {
  const repair = afterSlip(heard.words);
  const words = repair ? amended(heard.words.split(new RegExp(SLIP))[0] ?? '', repair) : heard.words;
  const change = answerFor(heard, 'amount', 'change');
  return commandIn(heard, change ? amended(words, digitsOf(change)) : words);
}

function question({ device, deviceName, action, value }: DeviceRequest, imperial: boolean): string {
  const name = deviceName ?? (device ? `the ${NAMES[device]}` : 'everything');
  const length = (cm = 0): string => (imperial ? `${roundTo(cm / 2.54, 1)} inches` : `${roundTo(cm, 1)} cm`);
  const by = value === undefined ? '' : ` by ${device === 'desk' ? length(value) : `${value} percent`}`;
  const speed = imperial ? `${roundTo((value ?? 0) / KM_PER_MILE, 1)} mph` : `${roundTo(value ?? 0, 1)} km/h`;
  const questions: Record<DeviceAction, string> = {
    setHeight: `Move ${name} to ${length(value)}?`,
    raise: `Raise ${name}${by}?`,
    lower: `Lower ${name}${by}?`,
    preset: `Move ${name} to ${PRESET_NAMES[(value ?? 1) - 1]} height?`,
    start: `Start ${name}?`,
    stop: `Stopping ${name}.`,
    setSpeed: `Set ${name} to ${speed}?`,
    faster: `Speed up ${name}?`,
    slower: `Slow down ${name}?`,
    setResistance: `Set ${name} to level ${value}?`,
    setPosition: `Move ${name} to ${value} percent?`,
    powerOn: `Turn on ${name}?`,
    powerOff: `Turn off ${name}?`,
  };
  return questions[action];
}

export const controlDevice: Skill<'deviceControl'> = {
  intent: 'deviceControl',
  claims: (heard) => commandOf(heard) !== undefined,
  respond(heard) {
    const { action, incomplete, ...target } = commandOf(heard) ?? {};
    if (!action) return { reply: 'That device has no such setting.' };
    const isUnknownPreset = action === 'preset' && !PRESET_NAMES[(target.value ?? 0) - 1];
    if (incomplete || isUnknownPreset) return { reply: QUESTIONS[action] ?? 'To what?', asks: 'amount' };
    const record = { ...target, action };
    return { record, reply: question(record, heard.user.units === 'imperial') };
  },
};
