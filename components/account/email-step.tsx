import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '@/hooks/use-form';
import { host } from '@/src/platform/host';
import { requestCode, type SignInDetails } from '@/src/store/account/session';
import { Banner, Button, Column, Text, TextField } from '../ui';

export function EmailStep({
  initial,
  onSent,
}: {
  initial: SignInDetails;
  onSent(details: SignInDetails): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(initial, async (typed) => onSent(await requestCode(typed)));
  const plain = { autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: form.submit } as const;
  return (
    <Column gap="md">
      {!host.fixedServerUrl && (
        <TextField
          {...plain}
          {...form.field('serverUrl')}
          label={t('account.server')}
          hint={t('account.serverHint')}
          inputMode="url"
        />
      )}
      <TextField
        {...plain}
        {...form.field('email')}
        label={t('account.email')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
      />
      {!!form.failure && <Banner tone="danger" message={form.failure} />}
      <Button kind="primary" icon="mail-outline" title={t('account.sendCode')} busy={form.busy} onPress={form.submit} />
      <Text variant="caption" tone="muted" center>
        {t('account.noPassword')}
      </Text>
    </Column>
  );
}
