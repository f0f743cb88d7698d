export type Period = 'morning' | 'afternoon' | 'evening' | 'night';

export interface Clock {
  hour: number;
  minute: number;
  /** False while it could be either half of the day. */
  certain: boolean;
}

/** What was said about a moment. Each rule reads one piece, and neighbours add up. */
export interface Parts {
  day?: string;
  /** The day was a bare weekday, so it moves on a week once past. */
  weekly?: boolean;
  /** "By end of day", which may be followed by the day. */
  todayUnlessSaid?: boolean;
  /** "Next week" alone, which a weekday elsewhere in the phrase narrows. */
  wholeWeek?: boolean;
  clock?: Clock;
  end?: Clock;
  period?: Period;
  inMinutes?: number;
  forMinutes?: number;
}

export interface Scene {
  text: string;
  today: string;
  dayFirst: boolean;
  /** Where the piece starts and ends in `text`. */
  start: number;
  end: number;
  /** It follows another piece, or is the whole answer, so a doubtful form such as "7" counts. */
  expected: boolean;
}

export interface Rule {
  pattern: RegExp;
  read(groups: (string | undefined)[], scene: Scene): Parts | undefined;
}

export function rule(pattern: string, read: Rule['read']): Rule {
  return { pattern: new RegExp(`(?:${pattern})(?![\\w%°]|'[a-z]|[.:/]\\d)`, 'y'), read };
}

/** The longest piece that starts at a position. */
export function readAt(rules: Rule[], scene: Omit<Scene, 'end'>): { parts: Parts; end: number } | undefined {
  let best: { parts: Parts; end: number } | undefined;
  for (const { pattern, read } of rules) {
    pattern.lastIndex = scene.start;
    const match = pattern.exec(scene.text);
    const end = scene.start + (match?.[0].length ?? 0);
    if (!match || (best && end <= best.end)) continue;
    const parts = read(match.slice(1), { ...scene, end });
    if (parts) best = { parts, end };
  }
  return best;
}
