import { create } from 'zustand';

/** What is typed in each conversation, kept while the user looks elsewhere. */
export const useDrafts = create<Partial<Record<string, string>>>(() => ({}));

export function setDraft(conversationId: string, text: string): void {
  useDrafts.setState({ [conversationId]: text });
}
