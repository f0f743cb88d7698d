import type { Assistant } from './skill';

export const answer: Assistant = async () => ({ intent: 'other', record: null, reply: "I don't know." });
