import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactMatcher } from '@/components/messages/contact-matcher';
import { Button, Card, FormScreen, Section, SwitchRow, TextField } from '@/components/ui';
import { InvalidInput } from '@/core/errors';
import type { Colleague } from '@/core/messages/models';
import { useForm } from '@/hooks/use-form';
import { findByEmail, useKnownColleagues, withoutRepeats } from '@/src/store/messages/colleagues';
import { conversationWith } from '@/src/store/messages/conversations';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [email, setEmail] = useState('');
  const [found, setFound] = useState<Colleague[]>([]);
  const [chosen, setChosen] = useState<string[]>([]);
  const colleagues = withoutRepeats([...found, ...(useKnownColleagues().data ?? [])]);

  function choose(id: string, on: boolean): void {
    setChosen((ids) => ids.filter((other) => other !== id).concat(on ? id : []));
  }

  async function add(): Promise<string> {
    const colleague = await findByEmail(email);
    setFound((others) => [colleague, ...others]);
    choose(colleague.id, true);
    setEmail('');
    return colleague.id;
  }

  // Both return false: one stays open for the next address, and the other gives way to the thread.
  const search = useForm({ email }, async () => {
    await add();
    return false;
  });
  const start = useForm({ email }, async () => {
    const ids = email.trim() ? [...chosen, await add()] : chosen;
    if (!ids.length) throw new InvalidInput({ email: t('messages.chooseSomeone') });
    navigation.dispatch(StackActions.replace('Thread', { id: await conversationWith(ids) }));
    return false;
  });

  return (
    <FormScreen form={start} saveTitle={t('messages.start')}>
      <TextField
        value={email}
        onChange={(typed) => {
          setEmail(typed);
          search.set({});
          start.set({});
        }}
        error={search.errors.email ?? start.errors.email ?? search.failure}
        label={t('messages.email')}
        hint={t('messages.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={search.submit}
      />
      <Button icon="person-add-outline" title={t('common.add')} onPress={search.submit} />
      <ContactMatcher onFound={(matches) => setFound((others) => [...others, ...matches])} />
      {colleagues.length > 0 && (
        <Section icon="people-outline" title={t('messages.people')}>
          <Card list>
            {colleagues.map(({ id, displayName, email: address }) => (
              <SwitchRow
                key={id}
                title={displayName}
                subtitle={address}
                value={chosen.includes(id)}
                onChange={(on) => choose(id, on)}
              />
            ))}
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}
