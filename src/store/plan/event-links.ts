import type { Occurrence } from '@/core/plan/occurrence';
import { navigation } from '../../utils/navigation';

export function openOccurrence({ eventId, seriesDate }: Pick<Occurrence, 'eventId' | 'seriesDate'>): void {
  navigation.navigate('Event', seriesDate ? { id: eventId, date: seriesDate } : { id: eventId });
}

/** `start` is an instant, or a plain date for an all-day event. */
export function openNewEvent(start?: string): void {
  navigation.navigate('Event', start ? { start } : undefined);
}
