import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { Thread, ThreadMessage } from '@/src/store/messages/conversations';
import { useOnline } from '@/src/store/sync-status';
import { space } from '@/src/theme';
import { localDate } from '@/src/utils/format';
import { Banner, EmptyState, Loading } from '../ui';
import { Bubble } from './bubble';
import { Composer } from './composer';

interface Props {
  id: string;
  thread: Thread;
  onOlder(): void;
}

export function ThreadView({ id, thread: { messages, hasOlder, isDeserted }, onOlder }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const list = useRef<FlatList<ThreadMessage>>(null);

  function opensDay({ updatedAt }: ThreadMessage, index: number): boolean {
    const earlier = messages[index + 1];
    return !earlier || localDate(earlier.updatedAt) !== localDate(updatedAt);
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      {!online && (
        <View style={styles.notice}>
          <Banner icon="cloud-offline-outline" message={t('common.noConnection')} />
        </View>
      )}
      {messages.length ? (
        <FlatList
          ref={list}
          inverted
          data={messages}
          keyExtractor={(message) => message.id}
          renderItem={({ item, index }) => <Bubble message={item} opensDay={opensDay(item, index)} />}
          initialNumToRender={20}
          onEndReached={hasOlder ? onOlder : undefined}
          ListFooterComponent={hasOlder ? <Loading /> : null}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      ) : (
        <View style={[styles.fill, styles.notice]}>
          <EmptyState icon="chatbubble-outline" title={t('messages.noMessages')} message={t('messages.sayHello')} />
        </View>
      )}
      {isDeserted ? (
        <View style={styles.notice}>
          <Banner tone="accent" message={t('messages.deserted')} />
        </View>
      ) : (
        <Composer conversationId={id} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { padding: space.md },
  messages: { paddingVertical: space.sm },
});
