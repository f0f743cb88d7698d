import type { OfficeDeviceType } from '@/core/devices/models';
import { KM_PER_MILE, roundTo } from '@/core/units';
import type { DeviceAction, DeviceRequest } from '@/core/voice/intents';

const NOUNS: [OfficeDeviceType, RegExp][] = [
  [
    'stand',
    /\b(?:(?:monitor|laptop|screen|display) (?:stand|arm|riser)|(?<=\b(?:the|my) )stand|^stand(?= to| \d| position| higher| lower)|monitor)\b/,
  ],
  ['mediaWall', /\b(?:(?:media|video|tv) ?wall|wall (?:screen|display)|big screen)\b/],
  ['treadmill', /\b(?:treadmill|walking ?pad|belt)\b/],
  ['elliptical', /\b(?:elliptical(?: trainer| machine)?|cross[ -]?trainer)\b/],
  ['bike', /\b(?:(?:exercise|desk|stationary) )?(?:bike|bicycle)\b/],
  ['desk', /\b(?:(?:standing|sit[ -]stand) )?(?:desk|workstation)(?:'s)?\b/],
];

/** A command uses only these words, which keeps out questions, reports and talk that merely names a device. */
const VOCABULARY = new Set(
  `the my a an it this that its to by at of on off up down for in into and all way back bit little touch tad notch
  slightly more less some much just now right again about around please too is it's me i want need like get put set
  move bring take make change adjust go going turn switch power shut give use run running moving have be raise lift
  raising lower lowering drop higher taller shorter high low start starting begin resume fire stop stopping halt pause
  kill end freeze speed pace faster quicker slower slow fast increase decrease reduce boost bump crank accelerate
  resistance level gear harder easier hard easy preset memory position number height standing sitting walking seated
  stand sit mode cm centimeter centimeters centimetre centimetres inch inches meter meters metre metres m mm
  millimeters millimetres km kmh kph h k kilometer kilometers kilometre kilometres mile miles mph per hour percent %
  half halfway top bottom wake turning setting immediately everything emergency`.split(/\s+/),
);

const PRESETS: [RegExp, number][] = [
  [/\b(?:sitting|seated|sit)\b/, 1],
  [/\b(?:standing|stand)\b/, 2],
  [/\bwalking\b/, 3],
];

export interface DeviceCommand extends Omit<DeviceRequest, 'action'> {
  /** Absent when the device cannot do what was asked. */
  action?: DeviceAction;
  /** The action needs a number that was not said. */
  incomplete?: boolean;
}

type Action = Pick<DeviceCommand, 'action' | 'value' | 'incomplete'>;

export const deviceNamedIn = (words: string): OfficeDeviceType | undefined =>
  NOUNS.find(([, noun]) => noun.test(words))?.[0];

function directionOf(words: string): number {
  if (/\btoo (?:fast|high|hard)\b/.test(words)) return -1;
  if (/\btoo (?:slow|low|easy)\b/.test(words)) return 1;
  const down = /\b(?:lower|lowering|down|drop|shorter|slow|slower|decrease|reduce|easier|less)\b/.test(words);
  const up = /\b(?:raise|raising|lift|up|higher|taller|faster|quicker|increase|boost|accelerate|harder)\b/.test(words);
  return Number(up) - Number(down);
}

function centimetres(value: number, words: string, imperial: boolean): number {
  if (/\b(?:cm|centimet)/.test(words)) return value;
  if (/\b(?:mm|millimet)/.test(words)) return value / 10;
  if (/\b(?:m|met(?:er|re)s?)\b/.test(words)) return roundTo(value * 100, 2);
  return /\binch|\d in$/.test(words) || (imperial && value < 55) ? roundTo(value * 2.54, 2) : value;
}

function liftAction(
  device: OfficeDeviceType,
  words: string,
  value: number | undefined,
  imperial: boolean,
): Action | undefined {
  const direction = directionOf(words);
  const isDesk = device === 'desk';
  if (/\b(?:speed|resistance|mph|kph|km|miles?|faster|slower)\b/.test(words)) return {};
  if (isDesk && /\b(?:preset|memory)\b|\bposition [1-3]$/.test(words) && value !== undefined)
    return { action: 'preset', value };
  const preset = PRESETS.find(([name]) => name.test(words))?.[1];
  if (isDesk && preset && value === undefined) return { action: 'preset', value: preset };
  const absolute = isDesk ? 'setHeight' : 'setPosition';
  if (value === undefined) {
    if (!isDesk && /halfway|all the way|top|bottom/.test(words)) {
      return { action: absolute, value: /halfway/.test(words) ? 50 : direction > 0 || /top/.test(words) ? 100 : 0 };
    }
    if (direction) return { action: direction > 0 ? 'raise' : 'lower' };
    return /\b(?:set|change|adjust|move|preset)\b/.test(words)
      ? { action: /preset/.test(words) ? 'preset' : absolute, incomplete: true }
      : undefined;
  }
  // "Desk 12" is a place.
  if (isDesk && !direction && value < 20 && /(?:^|^(?:go |get )?(?:to|at) )\d+$/.test(words)) return undefined;
  // Recognisers write "one fifteen" as 1.15.
  const isBareMetres = isDesk && /\bto 1\.\d\d?(?: cm| centimet\w+)?$/.test(words);
  const amount = isBareMetres ? roundTo(value * 100, 0) : isDesk ? centimetres(value, words, imperial) : value;
  const isRelative = direction && !/\bto \D*\d/.test(words) && (/\bby\b/.test(words) || !isDesk || amount < 55);
  return { action: isRelative ? (direction > 0 ? 'raise' : 'lower') : absolute, value: amount };
}

function exerciseAction(
  device: OfficeDeviceType,
  words: string,
  value: number | undefined,
  imperial: boolean,
): Action | undefined {
  const direction = directionOf(words.replace(/\b(start|fire|power)\b(.*)\bup\b/, '$1$2'));
  const isBelt = device === 'treadmill';
  if (/\b(?:cm|centimet\w+|inch\w*|height|preset)\b/.test(words) || (isBelt && /resistance/.test(words))) return {};
  if (!isBelt && /\b(?:mph|kph|km|miles?|kilomet\w+)\b/.test(words)) return {};
  const absolute = isBelt ? 'setSpeed' : 'setResistance';
  if (value !== undefined && !(direction && /\bby\b|\d \D*(?:faster|slower)/.test(words))) {
    const inMiles = isBelt && (/\b(?:mph|miles?)\b/.test(words) || (imperial && !/\bk/.test(words)));
    return { action: absolute, value: inMiles ? roundTo(value * KM_PER_MILE, 2) : value };
  }
  if (direction && isBelt) return { action: direction > 0 ? 'faster' : 'slower' };
  if (direction && !isBelt) return { action: absolute, incomplete: true };
  if (/\b(?:start|starting|begin|resume|run|going|fire)\b|\b(?:turn|switch|power|put)\b.*\bon\b|^on$/.test(words))
    return { action: 'start' };
  return /\b(?:set|change|adjust)\b/.test(words) ? { action: absolute, incomplete: true } : undefined;
}

function impliedDevice(words: string, earlier?: OfficeDeviceType): OfficeDeviceType | undefined {
  if (/\b(?:standing|sitting|walking|seated) (?:height|position)\b|\bpreset \d/.test(words)) return 'desk';
  if (/\bresistance\b/.test(words)) return earlier === 'elliptical' ? earlier : 'bike';
  if (
    /^(?:(?:go|a|bit|little|touch|tad|slightly|make it) )*(?:higher|lower)(?: a (?:little|bit|little bit))?$/.test(
      words,
    )
  ) {
    return earlier === 'stand' ? earlier : 'desk';
  }
  if (
    /^(?:(?:go|a|bit|little|slightly) )*(?:faster|slower)$|^(?:speed (?:it )?up|slow (?:it )?down)$|\bspeed (?:to )?\d/.test(
      words,
    )
  )
    return 'treadmill';
  return /\b(?:it|up|down|more)\b/.test(words) ? earlier : undefined;
}

/** `said` is lower case with digits. `earlier` is the device last spoken of. */
export function readDeviceCommand(
  said: string,
  imperial: boolean,
  earlier?: OfficeDeviceType,
): DeviceCommand | undefined {
  const named = NOUNS.find(([, noun]) => noun.test(said));
  // Whatever follows a call to stop, it is obeyed.
  if (
    named &&
    new RegExp(`^(?:stop|halt)[, ]+(?:the |my )?(?:${named[1].source})(?! (?:from|lamp|light|order))`).test(said) &&
    named[0] !== 'mediaWall'
  )
    return { device: named[0], action: 'stop' };
  const words = (named ? said.replace(named[1], ' ') : said)
    .replace(/^kick off\b/, 'start')
    .replace(/\b(?:so|because|since) (?:that )?(?:i|it|my)\b.*/, '')
    .replace(/^can (?=the|my)/, '')
    .replace(/\b1 met(?:er|re) (\d\d)\b/, '1$1 cm')
    .replace(/\bhalf an inch\b/, '0.5 inch')
    .replace(/\ban inch\b/, '1 inch')
    .replace(/\ba couple(?: of)?\b/, '2')
    .replace(/(\d)(?=[a-z%])/g, '$1 ')
    .replace(/[,!?:;/-]|\.(?!\d)/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const tokens = words.split(' ');
  const numbers = tokens.filter((token) => /^\d+(\.\d+)?$/.test(token)).map(Number);
  if (numbers.length > 1 || tokens.filter((token) => !VOCABULARY.has(token)).length > numbers.length) return undefined;
  const isRemark = /\b(?:is|it's|like)\b/.test(words) && !/\btoo\b|^i like the/.test(words);
  if (
    isRemark ||
    /^i (?!want|need)|\bstop (?:by|at)\b|\bend of\b|^(?:sit|stand|walk)\w* (?:down |up )?(?:at|on|by|to) (?:my|the)$|\b(?:it|that|this) (?:down |up |back )?(?:on|at|by|off) (?:my|the)$|^(?:go|get) (?:back )?(?:to|on|off) (?:my|the)$/.test(
      words,
    )
  )
    return undefined;

  const isStop = /\b(?:stop|stopping|halt|freeze)\b/.test(words);
  if (isStop && !named)
    return /^(?:(?:stop|halt|freeze|it|everything|all|now|right|moving|emergency|immediately|that|please) ?)+$/.test(
      words,
    )
      ? { action: 'stop' }
      : undefined;
  const device = named?.[0] ?? impliedDevice(words, earlier);
  if (!device) return undefined;
  const isOff = /\b(?:turn|turning|switch|power|shut)\b.*\boff\b|^(?:the )?off$|\b(?:shut|power)\b.*\bdown\b/.test(
    words,
  );
  if (device === 'mediaWall') {
    if (isStop) return { device, action: 'stop' };
    if (isOff) return { device, action: 'powerOff' };
    if (/\b(?:on|start|wake|power up)\b/.test(words)) return { device, action: 'powerOn' };
    // "Turn it up" said of a screen is about its sound, not its lift.
    if (/\bturn\b/.test(words) || !/\bwall\b/.test(said)) return undefined;
  }
  if (isStop || isOff || /\b(?:pause|kill|end)\b/.test(words)) return { device, action: 'stop' };
  const action = (device === 'desk' || device === 'stand' || device === 'mediaWall' ? liftAction : exerciseAction)(
    device,
    words,
    numbers[0],
    imperial,
  );
  return action && { device, ...action };
}
