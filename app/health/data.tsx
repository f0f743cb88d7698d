import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportPreviewCard } from '@/components/health/import-preview';
import { Banner, Button, Screen, Section, Text } from '@/components/ui';
import { confirmImport, exportReadings, previewImport, type ImportPreview } from '@/src/store/health/transfer';
import { useOnline } from '@/src/store/sync-status';

export function HealthDataScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [preview, setPreview] = useState<ImportPreview>();
  return (
    <Screen>
      <Section title={t('health.data.import')} icon="download-outline">
        <Text tone="muted">{t('health.data.importHint')}</Text>
        {!online && <Banner icon="cloud-offline" message={t('health.data.offline')} />}
        <Button
          kind={preview ? 'secondary' : 'primary'}
          icon="document-outline"
          title={t('health.data.choose')}
          onPress={() => previewImport().then(setPreview)}
        />
        {preview && (
          <ImportPreviewCard
            preview={preview}
            onConfirm={() => confirmImport(preview).then(() => setPreview(undefined))}
          />
        )}
      </Section>
      <Section title={t('health.data.export')} icon="share-outline">
        <Text tone="muted">{t('health.data.exportHint')}</Text>
        <Button title={t('health.data.exportCsv')} onPress={exportReadings} />
      </Section>
    </Screen>
  );
}
