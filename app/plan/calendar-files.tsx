import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarImportPreview } from '@/components/plan/calendar-import-preview';
import { Button, Card, Screen, Section, Text } from '@/components/ui';
import { exportCalendar, previewCalendarFile, type ImportPreview } from '@/src/store/plan/calendar-files';

export function CalendarFilesScreen(): ReactElement {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<ImportPreview>();
  if (preview) {
    return (
      <Screen>
        <CalendarImportPreview preview={preview} onClose={() => setPreview(undefined)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Section title={t('calendar.files.import')} icon="download-outline">
        <Card>
          <Text tone="muted">{t('calendar.files.importHint')}</Text>
          <Button kind="primary" title={t('calendar.files.choose')} onPress={() => previewCalendarFile().then(setPreview)} />
        </Card>
      </Section>
      <Section title={t('calendar.files.export')} icon="share-outline">
        <Card>
          <Text tone="muted">{t('calendar.files.exportHint')}</Text>
          <Button title={t('calendar.files.exportNow')} onPress={exportCalendar} />
        </Card>
      </Section>
    </Screen>
  );
}
