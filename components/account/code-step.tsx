import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useForm } from '@/hooks/use-form';
import { useNow } from '@/hooks/use-now';
import { requestCode, signIn, type SignInDetails } from '@/src/store/account/session';
import { Banner, Button, Column, Text, TextField } from '../ui';

const RESEND_AFTER_S = 60;

export function CodeStep({ details, onBack }: { details: SignInDetails; onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ code: '' }, (typed) => signIn(details, typed));
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = Math.min(RESEND_AFTER_S, Math.ceil(RESEND_AFTER_S - (now - sentAt) / 1000));

  async function resend(): Promise<void> {
    await requestCode(details);
    setSentAt(Date.now());
    form.set({ code: '' });
  }

  return (
    <Column gap="md">
      <Text center>{t('account.codeSent', { email: details.email })}</Text>
      <TextField
        {...form.field('code')}
        label={t('account.code')}
        hint={t('account.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      {!!form.failure && <Banner tone="danger" message={form.failure} />}
      <Button kind="primary" title={t('account.signIn')} busy={form.busy} onPress={form.submit} />
      <Column gap="none">
        <Button
          kind="quiet"
          title={seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')}
          disabled={seconds > 0}
          onPress={resend}
        />
        <Button kind="quiet" title={t('account.otherEmail')} onPress={onBack} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 8, textAlign: 'center' },
});
