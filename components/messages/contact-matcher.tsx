import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Colleague } from '@/core/messages/models';
import { host } from '@/src/platform/host';
import { hasAddressBook, matchContacts } from '@/src/store/messages/colleagues';
import { Banner, Button } from '../ui';

/** Offers the phone's address book, where there is one. */
export function ContactMatcher({ onFound }: { onFound(colleagues: Colleague[]): void }): ReactElement | null {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<number | 'denied'>();
  if (!hasAddressBook) return null;

  async function match(): Promise<void> {
    const found = await matchContacts();
    setOutcome(found === 'denied' ? found : found.length);
    if (found !== 'denied') onFound(found);
  }

  return (
    <>
      <Button icon="people-outline" title={t('messages.matchContacts')} onPress={match} />
      {outcome === 'denied' && (
        <Banner
          message={t('messages.contactsDenied')}
          action={host.openSettings && { title: t('common.openSettings'), onPress: host.openSettings }}
        />
      )}
      {typeof outcome === 'number' && <Banner tone="accent" message={t('messages.matched', { count: outcome })} />}
    </>
  );
}
