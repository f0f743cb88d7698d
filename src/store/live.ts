import { useEffect, useState } from 'react';
import { useRevision, type Topic } from './changes';
import { useSyncStatus } from './sync-status';

export type Live<Data> = { retry(): void } & (
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; error: unknown }
  /** `stale` while this is still the answer to the previous arguments. */
  | { status: 'ready'; data: Data; stale: boolean }
);

type Outcome<Data> = { key: string } & ({ data: Data } | { error: unknown });

/**
 * Makes a hook that loads data, and loads it again when a topic changes. One that failed is retried when the
 * connection returns. Arguments must be plain JSON.
 */
export function liveQuery<Args extends unknown[], Data>(
  topics: Topic[],
  load: (...args: Args) => Promise<Data>,
): (...args: Args) => Live<Data> {
  return function useLiveQuery(...args) {
    'use no memo';
    const key = JSON.stringify(args);
    const revision = useRevision(topics);
    const [attempts, setAttempts] = useState(0);
    const [outcome, setOutcome] = useState<Outcome<Data>>();
    const failed = outcome !== undefined && 'error' in outcome;

    useEffect(() => {
      let wanted = true;
      load(...args).then(
        (data) => wanted && setOutcome({ key, data }),
        (error: unknown) => wanted && setOutcome({ key, error }),
      );
      return () => void (wanted = false);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for the arguments
    }, [key, revision, attempts]);

    useEffect(() => {
      if (!failed) return;
      return useSyncStatus.subscribe((now, before) => {
        if (now.online && !before.online) setAttempts((count) => count + 1);
      });
    }, [failed]);

    function retry(): void {
      if (failed) setOutcome(undefined);
      setAttempts((count) => count + 1);
    }

    if (!outcome) return { status: 'loading', retry };
    if ('error' in outcome) return { status: 'error', error: outcome.error, retry };
    return { status: 'ready', data: outcome.data, stale: outcome.key !== key, retry };
  };
}
