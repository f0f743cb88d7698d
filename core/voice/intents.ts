import type { OfficeDeviceType } from '../devices/models';
import type { AudioCategory } from '../discover/models';
import type { Measurement } from '../health/reading';
import type { EventDraft } from '../plan/event';
import type { TodoDraft } from '../plan/todo';

export type DeviceAction =
  | 'setHeight'
  | 'raise'
  | 'lower'
  | 'preset'
  | 'start'
  | 'stop'
  | 'setSpeed'
  | 'faster'
  | 'slower'
  | 'setResistance'
  | 'setPosition'
  | 'powerOn'
  | 'powerOff';

export interface DeviceRequest {
  /** Absent only for a bare "stop", which stops everything. */
  device?: OfficeDeviceType;
  deviceName?: string;
  action: DeviceAction;
  /** Centimetres, km/h, a level, a preset (1–3) or percent, as asked. For `raise` and `lower`, the distance. */
  value?: number;
}

/** One occurrence of an event, named by its start as the occurrence list gives it. */
interface OccurrenceRef {
  eventId: string;
  title: string;
  occurrenceStart: string;
}

/** What the server proposes for each intent that acts. Only the app carries it out. */
export interface ProposedRecords {
  createTodo: TodoDraft;
  completeTodo: { id: string; title: string };
  updateTodo: { id: string; title: string; changes: Partial<TodoDraft>; remove?: boolean };
  addMemoItem: { items: string[]; memoTitle?: string; memoId?: string };
  createEvent: EventDraft;
  changeEvent: OccurrenceRef & ({ action: 'cancel' } | { action: 'move'; start: string; end: string });
  createAlarm: { time: string; repeatDays: number[]; label: string; date?: string };
  cancelAlarm: { alarms: { id: string; time: string; label: string }[] };
  setTimer: { seconds: number; label: string };
  logHealth: Measurement & { takenAt?: string };
  setPosture: { posture: 'sitting' | 'standing' | 'walking' | 'away' };
  /** Zero minutes resumes them. */
  pauseReminders: { minutes: number };
  deviceControl: DeviceRequest;
  /** `to` is the name as it was said; the app finds the conversation. */
  sendMessage: { to: string; text: string };
  playAudio: { action: 'play' | 'pause' | 'resume'; category?: AudioCategory; title?: string };
}

export type ActingIntent = keyof ProposedRecords;

export type Intent =
  | ActingIntent
  | 'listTodos'
  | 'listEvents'
  | 'listAlarms'
  | 'readMemo'
  | 'queryHealth'
  | 'weather'
  | 'traffic'
  | 'stock'
  | 'worldClock'
  | 'knowledge'
  | 'other';

export type Proposal = { [I in ActingIntent]: { intent: I; record: ProposedRecords[I] } }[ActingIntent];
