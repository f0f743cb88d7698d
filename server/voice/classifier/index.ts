import { featuresOf, wordsOf } from './features';
import { rank, unpack } from './model';
import trained from './weights.json';

const weights = unpack(trained);

export const classify = (said: string): ReturnType<typeof rank> =>
  rank(
    weights,
    featuresOf(wordsOf(said), (word) => weights.features.has(word)),
  );
