import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import devices from './en/devices.json';
import discover from './en/discover.json';
import health from './en/health.json';
import memos from './en/memos.json';
import messages from './en/messages.json';
import plan from './en/plan.json';
import reminders from './en/reminders.json';
import todos from './en/todos.json';
import tools from './en/tools.json';
import voice from './en/voice.json';

const en = {
  common,
  account,
  voice,
  plan,
  calendar,
  todos,
  memos,
  health,
  reminders,
  devices,
  messages,
  discover,
  tools,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  initAsync: false,
  // React escapes text itself, and a user's text must never be read as a placeholder.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18n.t;
