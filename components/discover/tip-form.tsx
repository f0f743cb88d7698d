import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TIP_LENGTH, type Tip } from '@/core/discover/models';
import { useForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-now';
import { newTarget, removeTip, saveTip } from '@/src/store/discover/editor';
import { Button, FormScreen, MomentField, TextField } from '../ui';

export function TipForm({ tip }: { tip?: Tip }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [target] = useState(() => tip ?? newTarget());
  const { title = '', body = '', publishOn = today } = tip ?? {};
  const form = useForm({ title, body, publishOn }, (values) => saveTip(values, target));
  return (
    <FormScreen form={form} saveTitle={tip ? undefined : t('discover.editor.publish')}>
      <TextField {...form.field('title')} label={t('discover.editor.titleField')} />
      <TextField
        {...form.field('body')}
        label={t('discover.editor.body')}
        hint={t('discover.editor.length', { length: form.values.body.length, max: MAX_TIP_LENGTH })}
        multiline
      />
      <MomentField
        {...form.field('publishOn')}
        mode="date"
        label={t('discover.editor.publishOn')}
        hint={t('discover.editor.publishOnHint')}
      />
      {tip && (
        <Button
          kind="danger"
          icon="trash-outline"
          title={t('common.delete')}
          onPress={() => removeTip(tip).then(form.finish)}
        />
      )}
    </FormScreen>
  );
}
