import { create } from 'zustand';

export interface Question<Answer extends string = string> {
  title: string;
  message?: string;
  /** Listed from the top, above the way out. */
  choices: { answer: Answer; label: string; look?: 'primary' | 'secondary' | 'danger' }[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question {
  settle: (answer: string | null) => void;
}

export const useDialogStore = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Shows a dialog. Resolves to the chosen answer, or to null when it is dismissed. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  useDialogStore.getState().question?.settle(null);
  return new Promise((resolve) => {
    const settle = (answer: string | null): void => {
      useDialogStore.setState({ question: null });
      resolve(answer as Answer | null);
    };
    useDialogStore.setState({ question: { ...question, settle } });
  });
}

/** Asks before something that cannot be undone. */
export async function confirmDanger(title: string, message: string, label: string): Promise<boolean> {
  return (await ask({ title, message, choices: [{ answer: 'yes', label, look: 'danger' }] })) === 'yes';
}
