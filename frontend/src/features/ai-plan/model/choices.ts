import type { SuggestedItem, SuggestedStop } from '@dayfarer/core/api';

interface Choice {
  swaps: number;
  isRemoved: boolean;
}

/** What the user changed in a preview, by the position of each item in the result. */
export type Choices = Readonly<Record<number, Choice>>;

export type Choose = (change: (choices: Choices) => Choices) => void;

export interface Suggestion {
  position: number;
  /** The item, or the alternative that it was swapped for. */
  stop: SuggestedStop;
  canSwap: boolean;
  isRemoved: boolean;
}

const UNCHANGED: Choice = { swaps: 0, isRemoved: false };

export function withSwap(choices: Choices, position: number): Choices {
  const choice = choices[position] ?? UNCHANGED;
  return { ...choices, [position]: { ...choice, swaps: choice.swaps + 1 } };
}

export function withRemoved(choices: Choices, positions: number[], isRemoved: boolean): Choices {
  const changed = positions.map((position) => [
    position,
    { ...(choices[position] ?? UNCHANGED), isRemoved },
  ]);
  return { ...choices, ...Object.fromEntries(changed) };
}

/** Swapping goes round an item's alternatives, and back to the item. */
export function applyChoices(items: readonly SuggestedItem[], choices: Choices): Suggestion[] {
  const suggestions = items.map((item, position): Suggestion => {
    const { swaps, isRemoved } = choices[position] ?? UNCHANGED;
    const options = [item, ...item.alternatives];
    const stop = options[swaps % options.length] ?? item;
    return { position, stop, canSwap: options.length > 1, isRemoved };
  });
  return resolveTitles(removeOutingStops(suggestions));
}

function getActiveTitles(suggestions: readonly Suggestion[]): Set<string> {
  return new Set(suggestions.filter(({ isRemoved }) => !isRemoved).map(({ stop }) => stop.title));
}

/** An outing's first stop has its tickets and fares, so the later stops are removed with it. */
function removeOutingStops(suggestions: readonly Suggestion[]): Suggestion[] {
  const activeTitles = getActiveTitles(suggestions);
  return suggestions.map((suggestion) => {
    const { outing } = suggestion.stop;
    if (!outing || activeTitles.has(outing.title)) return suggestion;
    return { ...suggestion, isRemoved: true };
  });
}

/** "Lunch near Gion" becomes "Lunch" once Gion is swapped or removed. */
function resolveTitles(suggestions: readonly Suggestion[]): Suggestion[] {
  const activeTitles = getActiveTitles(suggestions);
  return suggestions.map((suggestion) => {
    const { titleDependency } = suggestion.stop;
    if (!titleDependency || activeTitles.has(titleDependency.stopTitle)) return suggestion;
    return { ...suggestion, stop: { ...suggestion.stop, title: titleDependency.fallbackTitle } };
  });
}
