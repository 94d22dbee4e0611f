import { create } from 'zustand';

type Question = {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
};

export type OpenQuestion = Question & { answer: (yes: boolean) => void };

export const useQuestion = create<{ question?: OpenQuestion }>(() => ({}));

/** Shows the app's confirm dialog. Resolves to whether the parent said yes. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useQuestion.setState({ question: undefined });
      resolve(yes);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}

export function askToDiscard(): Promise<boolean> {
  return ask({
    title: 'Discard your changes?',
    message: 'What you have entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
}
