import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { discardRejected } from '@/src/store/sync';
import type { Rejected } from '@/src/sync/replica';
import { Button, Card, ListRow, Row } from '../ui';

const NAMING_FIELDS = ['title', 'name', 'label', 'kind', 'symbol'];

const FORMS: Record<string, keyof ReactNavigation.RootParamList> = {
  todos: 'Todo',
  events: 'Event',
  memos: 'Memo',
  devices: 'Device',
};

function nameOf({ resource, record }: Rejected): string {
  const name = Object.entries(record).find(([field, value]) => NAMING_FIELDS.includes(field) && value)?.[1];
  return name ?? resource;
}

export function RejectedChange({ change }: { change: Rejected }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = FORMS[change.resource];
  return (
    <Card>
      <ListRow title={nameOf(change)} subtitle={change.message} />
      <Row>
        {form && (
          <Button
            title={t('common.sync.fix')}
            onPress={() => navigation.dispatch(CommonActions.navigate(form, { id: change.record.id }))}
          />
        )}
        <Button kind="danger" title={t('common.discard')} onPress={() => discardRejected(change)} />
      </Row>
    </Card>
  );
}
