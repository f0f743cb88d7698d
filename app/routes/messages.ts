import { createElement, type ReactElement } from 'react';
import { t } from '@/src/i18n';
import { ConversationsScreen, NewChatButton } from '../messages/conversations';
import { NewChatScreen } from '../messages/new-chat';
import { ThreadScreen } from '../messages/thread';
import { formOptions } from './options';

export const messageRoutes = {
  Messages: {
    screen: ConversationsScreen,
    linking: 'messages',
    options: { title: t('messages.title'), headerRight: (): ReactElement => createElement(NewChatButton) },
  },
  NewChat: { screen: NewChatScreen, linking: 'messages/new', options: formOptions(t('messages.newChat')) },
  Thread: { screen: ThreadScreen, linking: 'messages/:id', options: { title: t('messages.title') } },
};
