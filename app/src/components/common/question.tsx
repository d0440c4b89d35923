import type {ReactNode} from 'react';
import {create} from 'zustand';
import {SheetFrame} from './SheetFrame';

interface Asked {
  serial: number;
  title: string;
  body: ReactNode;
  dismiss: () => void;
}

const useQuestion = create<{asked?: Asked}>(() => ({}));
let serial = 0;
let lastAnswer: Promise<unknown> = Promise.resolve();

export const dismissQuestion = () => useQuestion.getState().asked?.dismiss();

type Body<Answer> = (answer: (answer?: Answer) => void) => ReactNode;

/** Raises a sheet over everything, in place of any other question. Closing it answers `undefined`. */
export function ask<Answer>(title: string, body: Body<Answer>): Promise<Answer | undefined> {
  dismissQuestion();
  const answered = new Promise<Answer | undefined>(resolve => {
    const answer = (given?: Answer) => {
      useQuestion.setState({asked: undefined});
      resolve(given);
    };
    useQuestion.setState({asked: {serial: ++serial, title, body: body(answer), dismiss: () => answer()}});
  });
  lastAnswer = answered;
  return answered;
}

/** For a question that no tap has raised: it waits for the one that the user is reading. */
export async function askInTurn<Answer>(title: string, body: Body<Answer>): Promise<Answer | undefined> {
  while (useQuestion.getState().asked) await lastAnswer;
  return ask(title, body);
}

export function QuestionHost() {
  const asked = useQuestion(state => state.asked);
  if (!asked) return null;
  return (
    <SheetFrame key={asked.serial} title={asked.title} onClose={asked.dismiss}>
      {asked.body}
    </SheetFrame>
  );
}
