import type { Contacts } from './contacts-type';

export const contacts: Contacts = {};
