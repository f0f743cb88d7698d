import type { Colleague } from '@/core/messages/models';
import { colleaguesNamed } from '@/core/messages/rules';
import { t } from '../../i18n';
import type { ConfirmChip, VoiceActions } from '../voice/action';
import { findByEmail, knownColleagues } from './colleagues';
import { conversationWith } from './conversations';
import { sendMessage } from './unsent';

const MAX_ALTERNATIVES = 4;

function chipFor({ id, displayName: name, email }: Colleague, text: string): ConfirmChip {
  return {
    icon: 'chatbubble-outline',
    label: t('messages.voice.chip', { name }),
    details: [text, email],
    async confirm() {
      const { delivered } = await sendMessage(await conversationWith([id]), text);
      // The failed message is already in the thread, where Retry cannot duplicate it.
      return { said: t((await delivered) ? 'messages.voice.sent' : 'messages.voice.failed', { name }) };
    },
  };
}

export const messageActions: VoiceActions<'sendMessage'> = {
  async sendMessage({ to, text }) {
    const matches = to.includes('@') ? [await findByEmail(to)] : colleaguesNamed(to, await knownColleagues());
    if (!matches.length) return { chips: [], say: t('messages.voice.unknown', { name: to }) };
    return {
      chips: matches.slice(0, MAX_ALTERNATIVES).map((colleague) => chipFor(colleague, text)),
      say: matches.length > 1 ? t('messages.voice.which', { name: to }) : undefined,
    };
  },
};
