import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NewEvent, SavedEvent } from '@/components/plan/event-editor';

/** `date` picks one date of a series. `start` is a new event's instant or plain date, and `draft` its JSON. */
type Params = { id?: string; date?: string; start?: string; draft?: string } | undefined;

export function EventScreen({ route: { params = {} } }: StaticScreenProps<Params>): ReactElement {
  const { id, date, start, draft } = params;
  const key = JSON.stringify(params);
  return id ? <SavedEvent key={key} id={id} date={date} /> : <NewEvent key={key} start={start} draft={draft} />;
}
