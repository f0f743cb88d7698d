import { create } from 'zustand';
import { t } from '../i18n';
import { reportCrash } from '../platform/crash-reports';
import { describeError, isExpected } from '../utils/errors';

const TOAST_MS = 4000;
const ACTION_TOAST_MS = 8000;

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; run(): unknown };
}

export interface Question<Answer = unknown> {
  title: string;
  message?: string;
  choices: { label: string; value: Answer; danger?: boolean }[];
  cancelLabel?: string;
}

interface Feedback {
  toast?: Toast;
  dialog?: Question & { answer(value: unknown): void };
}

export const useFeedback = create<Feedback>(() => ({}));

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(toastTimer);
  useFeedback.setState({ toast: undefined });
}

export function showToast(toast: Toast): void {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, toast.action || toast.isError ? ACTION_TOAST_MS : TOAST_MS);
  useFeedback.setState({ toast });
}

export function offerUndo(message: string, undo: () => unknown): void {
  showToast({ message, action: { label: t('common.undo'), run: undo } });
}

export function showError(error: unknown): void {
  if (!isExpected(error)) reportCrash(error);
  showToast({ message: describeError(error), isError: true });
}

/** Runs something the user asked for, and shows its failure. */
export async function attempt(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    showError(error);
  }
}

/** Resolves with the chosen value, or undefined if the user backs out. */
export function ask<Answer>(question: Question<Answer>): Promise<Answer | undefined> {
  useFeedback.getState().dialog?.answer(undefined);
  return new Promise((resolve) => {
    const answer = (value: unknown): void => {
      useFeedback.setState({ dialog: undefined });
      resolve(value as Answer | undefined);
    };
    useFeedback.setState({ dialog: { ...question, answer } });
  });
}

export async function confirmDanger(title: string, message: string, label: string): Promise<boolean> {
  return (await ask({ title, message, choices: [{ label, value: true, danger: true }] })) ?? false;
}
