import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CLIP_SECONDS } from '@/core/voice/protocol';
import { MAX_TRANSCRIPT_LENGTH } from '@/core/voice/turn';
import { host } from '@/src/platform/host';
import { useOnline } from '@/src/store/sync-status';
import { askAgain } from '@/src/store/voice/conversation';
import { useVoice } from '@/src/store/voice/state';
import { Banner, Button, Column, ProgressBar, Text, TextField } from '../ui';
import { OfferCard } from './offer-card';
import { Suggestions } from './suggestions';

function Transcript({ heard, canRetry }: { heard: string; canRetry: boolean }): ReactElement {
  const { t } = useTranslation();
  const [words, setWords] = useState(heard);
  return (
    <Column gap="xs">
      <TextField
        label={t('voice.transcript')}
        value={words}
        onChange={setWords}
        maxLength={MAX_TRANSCRIPT_LENGTH}
        onSubmitEditing={() => void askAgain(words)}
      />
      {(words !== heard || canRetry) && (
        <Button title={t('voice.askAgain')} icon="refresh" onPress={() => askAgain(words)} />
      )}
    </Column>
  );
}

function Activity(): ReactElement | null {
  const { t } = useTranslation();
  const phase = useVoice((voice) => voice.phase);
  const level = useVoice((voice) => voice.level);
  const seconds = useVoice((voice) => Math.ceil(MAX_CLIP_SECONDS - voice.seconds));
  if (phase === 'idle') return null;
  return (
    <Column>
      <Text variant="heading" tone="accent">
        {t(`voice.${phase}`, { seconds })}
      </Text>
      {phase === 'listening' && <ProgressBar label={t('voice.level')} fraction={level} />}
    </Column>
  );
}

/** What was said, the answer, and what waits for a tap. */
export function Exchange(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const transcript = useVoice((voice) => voice.transcript);
  const reply = useVoice((voice) => voice.reply);
  const failure = useVoice((voice) => voice.failure);
  const offers = useVoice((voice) => voice.offers);
  const micRefused = useVoice((voice) => voice.micRefused);
  const isFresh = !transcript && !offers.length && !reply;
  const problem = failure || (online ? '' : t('common.noConnection'));
  const settings = host.openSettings && { title: t('common.openSettings'), onPress: host.openSettings };
  return (
    <>
      {!!transcript && <Transcript key={transcript} heard={transcript} canRetry={!!failure} />}
      <Activity />
      {!!problem && <Banner message={problem} />}
      {micRefused && isFresh && (
        <Banner tone="accent" icon="mic-off" message={t('voice.micRefused')} action={settings} />
      )}
      {!!reply && (
        <Text variant="heading" role="status">
          {reply}
        </Text>
      )}
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
      {isFresh && <Suggestions />}
    </>
  );
}
