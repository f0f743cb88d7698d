import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Live } from '@/src/store/live';
import { Button, Card, EmptyState, ListRow, Loaded, screenPadding, type IconName } from '../ui';

interface Props<Entry> {
  query: Live<Entry[]>;
  icon: IconName;
  addTitle: string;
  emptyTitle: string;
  describe(entry: Entry): string;
  /** Without an id, for a new one. */
  onOpen(id?: string): void;
}

export function EditorList<Entry extends { id: string; title: string }>({
  query,
  icon,
  addTitle,
  emptyTitle,
  describe,
  onOpen,
}: Props<Entry>): ReactElement {
  const { t } = useTranslation();
  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => (
        <Card list>
          <ListRow icon={icon} title={item.title} subtitle={describe(item)} onPress={() => onOpen(item.id)} />
        </Card>
      )}
      contentContainerStyle={screenPadding}
      ListHeaderComponent={query.data && <Button kind="primary" icon="add" title={addTitle} onPress={() => onOpen()} />}
      ListEmptyComponent={
        <Loaded query={query}>
          {() => <EmptyState icon={icon} title={emptyTitle} message={t('discover.editor.emptyHint')} />}
        </Loaded>
      }
    />
  );
}
