import { deviceModel, deviceSessionModel } from '../devices/models';
import { audioItemModel, newsSubscriptionModel, playbackProgressModel, tipModel } from '../discover/models';
import { healthGoalsModel } from '../health/goals';
import { postureMarkModel } from '../health/posture';
import { healthReadingModel } from '../health/reading';
import { healthReminderModel } from '../health/reminder-settings';
import { conversationModel, messageModel } from '../messages/models';
import { eventModel } from '../plan/event';
import { memoModel } from '../plan/memo';
import { todoModel } from '../plan/todo';
import { alarmModel, clockZoneModel, commuteReminderModel, watchSymbolModel } from '../tools/models';
import { voiceTurnModel } from '../voice/turn';
import type { Model } from './model';

export const MODELS: readonly Model[] = [
  eventModel,
  todoModel,
  memoModel,
  deviceModel,
  deviceSessionModel,
  healthReadingModel,
  healthReminderModel,
  healthGoalsModel,
  postureMarkModel,
  tipModel,
  audioItemModel,
  playbackProgressModel,
  newsSubscriptionModel,
  conversationModel,
  messageModel,
  alarmModel,
  commuteReminderModel,
  watchSymbolModel,
  clockZoneModel,
  voiceTurnModel,
];

const byResource = new Map(MODELS.map((model) => [model.resource, model]));

export function modelFor(resource: string): Model | undefined {
  return byResource.get(resource);
}
