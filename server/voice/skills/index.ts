import type { Skill } from '../skill';
import { cancelAlarm, createAlarm, listAlarms } from './alarms';
import { changeEvent } from './change-event';
import { completeTodo } from './complete-todo';
import { controlDevice } from './control-device';
import { createEvent } from './create-event';
import { createTodo } from './create-todo';
import { listEvents } from './list-events';
import { listTodos } from './list-todos';
import { logHealth } from './log-health';
import { addMemoItem, readMemo } from './memos';
import { other } from './other';
import { OUTSIDE_SKILLS } from './outside';
import { playAudio } from './play-audio';
import { queryHealth } from './query-health';
import { sendMessage } from './send-message';
import { setTimer } from './set-timer';
import { updateTodo } from './update-todo';
import { pauseReminders, setPosture } from './working-day';

/** In the order in which their grammars are tried. */
export const SKILLS: Skill[] = [
  createTodo,
  sendMessage,
  setPosture,
  controlDevice,
  addMemoItem,
  createAlarm,
  setTimer,
  cancelAlarm,
  pauseReminders,
  logHealth,
  completeTodo,
  updateTodo,
  createEvent,
  changeEvent,
  queryHealth,
  listEvents,
  listTodos,
  listAlarms,
  readMemo,
  playAudio,
  ...OUTSIDE_SKILLS,
  other,
];
