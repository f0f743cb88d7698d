import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Memo } from '@/core/plan/memo';
import { useMemoList } from '@/src/store/plan/memos';
import { space } from '@/src/theme';
import { Button, Card, EmptyState, Icon, Loaded, Row, screenPadding, Text } from '../ui';

const PAGE = 20;
const PREVIEW_ITEMS = 3;

function MemoCard({ memo: { id, title, items, pinned } }: { memo: Memo }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const left = items.filter((item) => !item.checked);
  const count = items.length
    ? t('memos.checked', { done: items.length - left.length, total: items.length })
    : t('memos.empty');
  return (
    <Card
      label={[title, ...(pinned ? [t('memos.pinned')] : []), count].join(', ')}
      onPress={() => navigation.navigate('Memo', { id })}
      style={styles.card}
    >
      <Row>
        {pinned && <Icon name="pin" size={18} tone="accent" />}
        <Text variant="strong" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        <Text variant="caption" tone={items.length && !left.length ? 'success' : 'muted'}>
          {count}
        </Text>
      </Row>
      {left.slice(0, PREVIEW_ITEMS).map((item) => (
        <Row key={item.id}>
          <Icon name="square-outline" size={14} tone="muted" />
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.fill}>
            {item.text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function MemoView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [size, setSize] = useState(PAGE);
  const list = useMemoList(size);
  const create = {
    title: t('memos.new'),
    icon: 'add-circle-outline',
    onPress: () => navigation.navigate('NewMemo'),
  } as const;
  return (
    <Loaded query={list}>
      {({ memos, hasMore }) => (
        <FlatList
          data={memos}
          renderItem={({ item }) => <MemoCard memo={item} />}
          windowSize={3}
          contentContainerStyle={[screenPadding, styles.list]}
          onEndReached={() => hasMore && setSize(memos.length + PAGE)}
          ListHeaderComponent={memos.length ? <Button {...create} /> : null}
          ListEmptyComponent={
            <EmptyState
              icon="list-outline"
              title={t('memos.emptyTitle')}
              message={t('memos.emptyHint')}
              action={create}
            />
          }
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingTop: space.sm },
  card: { gap: space.xs },
  fill: { flex: 1 },
});
