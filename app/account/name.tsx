import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '@/components/ui';
import { useForm } from '@/hooks/use-form';
import { useUser } from '@/src/store/account/current';
import { updateProfile } from '@/src/store/account/profile';

export function NameScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ displayName: useUser()?.displayName ?? '' }, updateProfile);
  return (
    <FormScreen form={form}>
      <TextField
        {...form.field('displayName')}
        label={t('account.name')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
