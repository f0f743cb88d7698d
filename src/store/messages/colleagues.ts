import { z } from 'zod';
import { emailAddress } from '@/core/account/user';
import { InvalidInput, parseOrThrow } from '@/core/errors';
import { conversationModel, MAX_LOOKUP_EMAILS, type Colleague } from '@/core/messages/models';
import { t } from '../../i18n';
import { contacts } from '../../platform/contacts';
import { account, records } from '../account/current';
import { liveQuery } from '../live';
import { allConversations } from './conversations';

export const hasAddressBook = !!contacts.readEmails;

export function withoutRepeats(colleagues: Colleague[]): Colleague[] {
  return [...new Map(colleagues.map((colleague) => [colleague.id, colleague])).values()];
}

const isSomeoneElse = ({ id }: Colleague): boolean => id !== records().context.userId;

/** Everyone the user already shares a conversation with. */
export async function knownColleagues(): Promise<Colleague[]> {
  return withoutRepeats((await allConversations()).flatMap(({ members }) => members)).filter(isSomeoneElse);
}

export const useKnownColleagues = liveQuery([conversationModel], knownColleagues);

async function lookUp(emails: string[]): Promise<Colleague[]> {
  const found: Colleague[] = [];
  for (let at = 0; at < emails.length; at += MAX_LOOKUP_EMAILS) {
    const body = { emails: emails.slice(at, at + MAX_LOOKUP_EMAILS) };
    found.push(...(await account().api.post<{ items: Colleague[] }>('/members/lookup', body)).data.items);
  }
  return found;
}

/** Throws `InvalidInput` unless the address is another member's. */
export async function findByEmail(typed: string): Promise<Colleague> {
  const { email } = parseOrThrow(z.object({ email: emailAddress }), { email: typed });
  const [colleague] = await lookUp([email]);
  if (!colleague) throw new InvalidInput({ email: t('messages.notAMember') });
  if (!isSomeoneElse(colleague)) throw new InvalidInput({ email: t('messages.ownAddress') });
  return colleague;
}

/** Only addresses are read and sent, and neither side stores them. */
export async function matchContacts(): Promise<Colleague[] | 'denied'> {
  const addresses = (await contacts.readEmails?.()) ?? [];
  if (addresses === 'denied') return addresses;
  const valid = new Set(addresses.flatMap((address) => emailAddress.safeParse(address).data ?? []));
  return (await lookUp([...valid])).filter(isSomeoneElse);
}
