import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { offerUndo } from '@/src/store/feedback';
import { importCalendar, type ImportPreview } from '@/src/store/plan/calendar-files';
import { describeSpan } from '@/src/utils/event-text';
import { formatNumber } from '@/src/utils/format';
import { Banner, Button, Card, ListRow, Row, Section, Stat, SwitchRow, Text } from '../ui';

const SAMPLE = 5;
const SKIPPED_PAGE = 50;

export function CalendarImportPreview({ preview, onClose }: { preview: ImportPreview; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [replace, setReplace] = useState(false);
  const [skippedShown, setSkippedShown] = useState(SKIPPED_PAGE);
  const { fileName, events, todos, known, differing, skipped } = preview;
  const count = events.length + todos.length + (replace ? differing.length : 0);
  const unlisted = Math.max(0, events.length - SAMPLE) + Math.max(0, todos.length - SAMPLE);

  async function confirm(): Promise<void> {
    offerUndo(t('calendar.files.imported', { count }), await importCalendar(preview, replace));
    onClose();
  }

  return (
    <>
      <Section title={fileName} icon="document-text-outline">
        <Row>
          <Stat label={t('calendar.files.events')} value={formatNumber(events.length)} tone="accent" />
          <Stat label={t('calendar.files.todos')} value={formatNumber(todos.length)} tone="accent" />
          <Stat label={t('calendar.files.known')} value={formatNumber(known)} />
        </Row>
      </Section>
      {events.length + todos.length > 0 ? (
        <Card list>
          {events.slice(0, SAMPLE).map((event) => (
            <ListRow key={event.id} icon={event.rrule ? 'repeat' : 'calendar-outline'} title={event.title} subtitle={describeSpan(event)} />
          ))}
          {todos.slice(0, SAMPLE).map(({ id, title }) => (
            <ListRow key={id} icon="checkbox-outline" title={title} subtitle={t('calendar.files.todo')} />
          ))}
          {unlisted > 0 && <ListRow tone="muted" title={t('calendar.files.andMore', { count: unlisted })} />}
        </Card>
      ) : (
        <Banner tone="accent" message={t('calendar.files.nothingNew')} />
      )}
      {differing.length > 0 && (
        <Card list>
          <SwitchRow title={t('calendar.files.replace', { count: differing.length })} subtitle={t('calendar.files.replaceHint')} value={replace} onChange={setReplace} />
        </Card>
      )}
      {skipped.length > 0 && (
        <Section title={t('calendar.files.skipped')} icon="alert-circle-outline">
          <Card>
            {skipped.slice(0, skippedShown).map(({ what, why }, index) => (
              <Text key={index} variant="caption" tone="muted">
                <Text variant="label">{what}</Text>
                {`\n${why}`}
              </Text>
            ))}
            {skipped.length > skippedShown && (
              <Button kind="quiet" title={t('calendar.files.andMore', { count: skipped.length - skippedShown })} onPress={() => setSkippedShown(skippedShown * 2)} />
            )}
          </Card>
        </Section>
      )}
      {count > 0 && <Button kind="primary" title={t('calendar.files.confirm', { count })} onPress={confirm} />}
      <Button kind="quiet" title={t(count ? 'common.cancel' : 'common.close')} onPress={onClose} />
    </>
  );
}
