import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import type { Contacts } from './contacts-type';

export const contacts: Contacts = {
  async readEmails() {
    if (!(await requestPermissionsAsync()).granted) return 'denied';
    const people = await Contact.getAllDetails([ContactField.EMAILS] as const);
    return people.flatMap(({ emails }) => emails.flatMap(({ address }) => address ?? []));
  },
};
