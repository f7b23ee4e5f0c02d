import { useCallback, useState } from 'react';
import type { Choices, Choose } from './choices';

export interface Attempts {
  /** 0 for the first plan. */
  variation: number;
  choices: Choices;
  choose: Choose;
  tryAnother(): void;
  /** Returns to the plan before, with its swaps and removals. */
  stepBack(): void;
}

/** The plans that one visit to the preview has asked for. */
export function useAttempts(): Attempts {
  const [attempts, setAttempts] = useState<Choices[]>([{}]);
  const choose = useCallback<Choose>(
    (change) => setAttempts(([latest = {}, ...earlier]) => [change(latest), ...earlier]),
    []
  );
  const [choices = {}, ...earlier] = attempts;
  return {
    variation: earlier.length,
    choices,
    choose,
    tryAnother: () => setAttempts([{}, ...attempts]),
    stepBack: () => setAttempts(earlier),
  };
}
