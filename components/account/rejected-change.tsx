import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { discardRejected } from '@/src/store/sync';
import type { Rejected } from '@/src/sync/replica';
import { Button, Card, ListRow, Row } from '../ui';

const NAMING_FIELDS = ['title', 'name', 'label', 'kind', 'symbol'];

function nameOf({ resource, record }: Rejected): string {
  const name = Object.entries(record).find(([field, value]) => NAMING_FIELDS.includes(field) && value)?.[1];
  return name ?? resource;
}

export function RejectedChange({ change }: { change: Rejected }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow title={nameOf(change)} subtitle={change.message} />
      <Row>
        <Button kind="danger" title={t('common.discard')} onPress={() => discardRejected(change)} />
      </Row>
    </Card>
  );
}
