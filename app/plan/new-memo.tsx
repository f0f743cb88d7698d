import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '@/components/ui';
import { useForm } from '@/hooks/use-form';
import { createMemo } from '@/src/store/plan/memos';

export function NewMemoScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ title: '', items: '' }, createMemo);
  return (
    <FormScreen form={form}>
      <TextField {...form.field('title')} label={t('memos.title')} autoFocus />
      <TextField
        {...form.field('items')}
        label={t('memos.items')}
        hint={t('memos.itemsHint')}
        multiline
        numberOfLines={8}
      />
    </FormScreen>
  );
}
