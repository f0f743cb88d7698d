import uuid from 'react-native-uuid';

const NAMESPACE = '7f3c1b52-6d0e-4a89-9b41-2e5c8d7a1f60';

export function newId(): string {
  // Without these bytes the library would use Math.random.
  return uuid.v4({ random: [...crypto.getRandomValues(new Uint8Array(16))] });
}

/** The same name gives the same id on every phone. */
export function idFor(name: string): string {
  return uuid.v5(name, NAMESPACE) as string;
}
