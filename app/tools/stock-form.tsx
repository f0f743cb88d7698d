import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '@/components/ui';
import { useForm } from '@/hooks/use-form';
import { watchSymbol } from '@/src/store/tools/stocks';

export function StockFormScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ symbol: '' }, watchSymbol);
  return (
    <FormScreen form={form} saveTitle={t('common.add')}>
      <TextField
        {...form.field('symbol')}
        label={t('tools.stocks.symbol')}
        hint={t('tools.stocks.symbolHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
