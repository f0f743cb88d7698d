import { create } from 'zustand';
import type { Model } from '@/core/models/model';

/** A model, or the name of any other stored thing that announces its changes. */
export type Topic = Pick<Model, 'resource'> | string;

const useRevisions = create<Record<string, number>>(() => ({}));

function revisionOf(revisions: Record<string, number>, topics: Topic[]): number {
  return topics.reduce((sum, topic) => sum + (revisions[typeof topic === 'string' ? topic : topic.resource] ?? 0), 0);
}

export function announceChange(...names: string[]): void {
  useRevisions.setState((revisions) => Object.fromEntries(names.map((name) => [name, (revisions[name] ?? 0) + 1])));
}

export function useRevision(topics: Topic[]): number {
  return useRevisions((revisions) => revisionOf(revisions, topics));
}

/** Calls back after an edit or a sync changes any of the topics. Returns how to stop. */
export function onChange(topics: Topic[], listener: () => void): () => void {
  return useRevisions.subscribe((now, before) => {
    if (revisionOf(now, topics) !== revisionOf(before, topics)) listener();
  });
}
