import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Proposal } from '@/core/voice/intents';
import { t } from '../../i18n';
import { describeError } from '../../utils/errors';
import type { ConfirmChip } from './action';
import { resolveProposal } from './actions';
import { hush, speak } from './speech';
import { beginTurn, useVoice, type Offer } from './state';

let lastOfferId = 0;

function revise(id: number, changes: Partial<Offer>): void {
  useVoice.setState(({ offers }) => ({
    offers: offers.map((offer) => (offer.id === id ? { ...offer, ...changes } : offer)),
  }));
}

/** Shows and speaks the answer, with a chip for each proposal. */
export async function present(reply: string, proposals: Proposal[], isCurrent: () => boolean): Promise<void> {
  const resolutions = await Promise.all(proposals.map(resolveProposal));
  if (!isCurrent()) return;
  const offers = resolutions
    .filter(({ chips }) => chips.length)
    .map(({ chips }) => ({ id: ++lastOfferId, chips, offeredAt: Date.now() }));
  const said = resolutions.some(({ say }) => say)
    ? resolutions.map(({ say, chips }) => say ?? chips[0]?.label).join(' ')
    : reply;
  useVoice.setState({ phase: 'idle', reply: said, offers });
  if (said) speak(said);
}

/** Opens the sheet with a chip that nobody spoke for, such as a nudge's offer to raise the desk. */
export function offerProposal(proposal: Proposal): Promise<void> {
  return present('', [proposal], beginTurn({}));
}

export async function confirmChip({ id, offeredAt }: Offer, chip: ConfirmChip): Promise<void> {
  if (
    !useVoice
      .getState()
      .offers.find((offer) => offer.id === id)
      ?.chips.includes(chip)
  )
    return;
  // Withdrawn first, so that a second tap does nothing.
  revise(id, { chips: [] });
  hush();
  if (chip.lifeMs && Date.now() - offeredAt > chip.lifeMs) return useVoice.setState({ failure: t('voice.expired') });
  // Not every device can vibrate.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  try {
    const outcome = await chip.confirm();
    revise(id, { outcome });
    useVoice.setState({ failure: '', reply: '' });
    speak(outcome.said);
  } catch (error) {
    revise(id, { chips: [chip] });
    useVoice.setState({ failure: describeError(error) });
  }
}

export function dismissOffer({ id }: Offer): void {
  hush();
  revise(id, { chips: [], outcome: { said: t('voice.dismissed') } });
}

export async function undoOffer({ id, outcome }: Offer): Promise<void> {
  await outcome?.undo?.();
  revise(id, { outcome: { said: t('voice.undone') } });
  speak(t('voice.undone'));
}
