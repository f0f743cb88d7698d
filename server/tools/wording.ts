import { Refusal } from '../http/errors';

export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** `HH:mm` as it is said: "5 PM", "5:30 PM". */
export function spokenClock(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.endsWith(':00') ? '' : time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** A source's refusal is the answer. Any other failure is a fault. */
export function sayRefusal(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  throw error;
}
