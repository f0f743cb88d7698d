import type { Answer, Notice, Notifier } from './notifier-type';

export interface MemoryNotifier extends Notifier {
  /** Delivers a pending notification now. */
  fire(id: string): void;
  answer(answer: Answer): void;
}

function listen<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** Keeps a list, and fires on demand. */
export function memoryNotifier(): MemoryNotifier {
  const notices = new Map<string, Notice>();
  const receivers = new Set<(notice: Notice) => void>();
  const answerers = new Set<(answer: Answer) => void>();
  return {
    outlivesApp: false,
    schedule: async (id, at, title, body, subject) => void notices.set(id, { id, at, title, body, subject }),
    cancel: async (id) => void notices.delete(id),
    clear: async () => notices.clear(),
    pending: async () => [...notices.values()],
    onReceive: (handler) => listen(receivers, handler),
    onAnswer: (handler) => listen(answerers, handler),
    permission: async () => 'granted',
    requestPermission: async () => 'granted',
    fire(id) {
      const notice = notices.get(id);
      if (!notice) return;
      if (typeof notice.at === 'number') notices.delete(id);
      receivers.forEach((handler) => handler(notice));
    },
    answer: (answer) => answerers.forEach((handler) => handler(answer)),
  };
}
