const POLL_MS = 50;

export function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Resolves with whether the condition came true in time. */
export async function until(condition: () => unknown, limitMs: number): Promise<boolean> {
  const deadline = Date.now() + limitMs;
  while (!condition() && Date.now() < deadline) await sleep(POLL_MS);
  return !!condition();
}

export function withTimeout<Result>(work: Promise<Result>, limitMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The device did not answer.')), limitMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
