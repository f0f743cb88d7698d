import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AUDIO_CATEGORIES, type AudioItem } from '@/core/discover/models';
import { useForm } from '@/hooks/use-form';
import { newTarget, removeAudio, saveAudio, type AudioDraft } from '@/src/store/discover/editor';
import { formatStopwatch } from '@/src/utils/format';
import { Button, ChipChoice, Field, FormScreen, TextField } from '../ui';

export function AudioForm({ item }: { item?: AudioItem }): ReactElement {
  const { t } = useTranslation();
  const [target] = useState(() => item ?? newTarget());
  const { title = '', category = 'news', url = '' } = item ?? {};
  const durationSec = item ? formatStopwatch(item.durationSec) : '';
  const form = useForm<AudioDraft>({ title, category, url, durationSec }, (values) => saveAudio(values, target));
  return (
    <FormScreen form={form} saveTitle={item ? undefined : t('discover.editor.publish')}>
      <TextField {...form.field('title')} label={t('discover.editor.titleField')} />
      <Field label={t('discover.category')}>
        <ChipChoice
          {...form.field('category')}
          label={t('discover.category')}
          options={AUDIO_CATEGORIES.map((value) => ({ value, title: t(`discover.categories.${value}`) }))}
        />
      </Field>
      <TextField
        {...form.field('url')}
        label={t('discover.editor.url')}
        hint={t('discover.editor.urlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        {...form.field('durationSec')}
        label={t('discover.editor.duration')}
        hint={t('discover.editor.durationHint')}
        keyboardType="numbers-and-punctuation"
      />
      {item && (
        <Button
          kind="danger"
          icon="trash-outline"
          title={t('common.delete')}
          onPress={() => removeAudio(item).then(form.finish)}
        />
      )}
    </FormScreen>
  );
}
