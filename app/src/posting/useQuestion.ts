import { useState } from 'react';

/** Lets an action wait for a yes or a no. The screen shows `question` in a dialog until it is answered. */
export function useQuestion<Subject>() {
  const [question, setQuestion] = useState<{ about: Subject; answer: (isAgreed: boolean) => void }>();
  const ask = (about: Subject) =>
    new Promise<boolean>((answer) => setQuestion({ about, answer })).finally(() => setQuestion(undefined));
  return [question, ask] as const;
}
