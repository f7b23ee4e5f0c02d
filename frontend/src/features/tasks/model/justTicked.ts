import { create } from 'zustand';
import type { JustTicked } from './taskLists';

const HOLD_MS = 900;
let timer: ReturnType<typeof setTimeout> | undefined;

export const useJustTicked = create<JustTicked>(() => new Set());

/** Each tick starts the wait again, so a list can be ticked from top to bottom. */
export function markJustTicked(taskId: string): void {
  useJustTicked.setState((ids) => new Set(ids).add(taskId), true);
  clearTimeout(timer);
  timer = setTimeout(() => useJustTicked.setState(new Set(), true), HOLD_MS);
}
