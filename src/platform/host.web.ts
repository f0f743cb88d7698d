import type { Host } from './host-type';

const TAB_LOCK = 'smart-office-tab';
// A reloaded page can start just before the old one lets go.
const HANDOVER_MS = 1000;

/** Only one tab can hold the database. A later one waits, and reloads when the first closes. */
function claimTab(): Promise<'otherTab' | undefined> {
  return new Promise((resolve) => {
    let waited = false;
    const patience = setTimeout(() => {
      waited = true;
      resolve('otherTab');
    }, HANDOVER_MS);
    void navigator.locks.request(TAB_LOCK, () => {
      clearTimeout(patience);
      if (waited) location.reload();
      resolve(undefined);
      return new Promise(() => undefined);
    });
  });
}

let claimed: ReturnType<typeof claimTab> | undefined;

export const host: Host = {
  fixedServerUrl: location.origin,
  suggestedServerUrl: location.origin,
  claim: async () => (isSecureContext ? (claimed ??= claimTab()) : 'insecure'),
  allowsAddress: () => true,
  forgetScreen: () => history.replaceState(null, '', '/app/'),
};
