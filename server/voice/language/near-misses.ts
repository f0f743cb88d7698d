/**
 * What recognisers write for command words. A repair counts only if the grammar then takes the whole sentence,
 * and none leads from one direction or device to another.
 */
const SOUND_ALIKES: [RegExp, string][] = [
  [/^(?:bad|at|ad|and|had|add a|that) ?(?:tasks?|tusk|tax|test)\b/i, 'add task'],
  [/^(?:at|ad|had|odd)\b(?= .+ to (?:my|the) )/i, 'add'],
  [/^(?:re ?mind|remained|remain|reminds|rewind|we mind|mind) me\b/i, 'remind me'],
  [
    /^(?:rays?|raze|race|rase|raised|erase|phrase|praise|rais)\b(?= (?:the|my) \w+ (?:to|by) )|^(?:rays?|raze|race|rase|rais)\b/i,
    'raise',
  ],
  [/^(?:lore|lour|lowers|low or|slower(?= (?:the|my) desk)|laura|blower|lowered(?= the \w+ (?:to|by) ))\b/i, 'lower'],
  [/^(?:said|sat|sit|sets|sed|that|cet|sent)\b(?= (?:an?|the|my|and) )/i, 'set'],
  [/^(?:star|stark|starts|stard|dart)\b/i, 'start'],
  [/^(?:stock|stopp|stops|stomp|top|stuff)\b(?= the)/i, 'stop'],
  [/^(?:lock|lug|long|blog|logged|law|lag)\b(?= (?:my |a )?(?:weight|wait|heart|temp|water|pulse|\d))/i, 'log'],
  [/(?<=\b(?:log|record) (?:my )?)wait\b|(?<=^my )wait\b/i, 'weight'],
  [/\b(?:hard|hart|art|heart) ?(?:rate|rape|raid|right)\b/i, 'heart rate'],
  [/\b(?:and|in|on) alarm\b|\ban? (?:alarmed|alarms|larm|along|alum)\b/i, 'an alarm'],
  [/\ba time(?: or| her)?(?= for)/i, 'a timer'],
  [/\b(?:dusk|disk|disc|desks|desk's|dask|deck|desc|death|dest)\b/i, 'desk'],
  [/\b[tdb]h?r[ea]+[dt]?[ -]?m[aeiou]+l+s?\b/i, 'treadmill'],
  [/\b[aei]l+[iy]pti[ck]+(?:al|le)\b/i, 'elliptical'],
  [/\b(?:media|medium|meteor) ?(?:wall|well|wool|ball|war|walls)\b/i, 'media wall'],
  [/\bpre[ -]?(?:set|sent|sat)\b/i, 'preset'],
  [/\bresist[ae]n(?:ts?|ce)\b/i, 'resistance'],
  [/\bto[ -]?m[ao]rr?ow\b/i, 'tomorrow'],
  [/(?<=\b(?:preset|level|to) )(?:to|too)$/i, 'two'],
  [/(?<=\b(?:preset|level|to) )(?:for|fore)$/i, 'four'],
  [/(?<=\b(?:preset|level|to) )won$/i, 'one'],
  [/(?<=\b(?:preset|level|to) )(?:tree|free)$/i, 'three'],
  [/(?<=\b(?:preset|level|to) )ate$/i, 'eight'],
];

export function repairNearMisses(text: string): string {
  return SOUND_ALIKES.reduce((repaired, [heard, meant]) => repaired.replace(heard, meant), text);
}
