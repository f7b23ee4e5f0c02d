import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { ZodType } from 'zod';

const SAVE_WITHIN_MS = 400;

interface DraftOptions {
  /** The stored text. */
  value: string;
  onSave: (text: string) => void;
  /** Text that it refuses is not saved, and stays in the field with the reason. */
  schema?: ZodType<string>;
  saveWithinMs?: number;
}

interface DraftField {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
}

/**
 * Props for a text field that saves as it is typed. While it has the focus it shows the user's own
 * text, whatever a sync brings. Key the component by its record, so that a draft never changes hands.
 */
export function useDraft({ value, onSave, schema, saveWithinMs }: DraftOptions): DraftField {
  const [draft, setDraft] = useState<string | null>(null);
  /** The text that the first save since focus overwrote. Undefined until then. */
  const overwrittenValue = useRef<string>(undefined);
  const { saveSoon, flush } = useDelayedSave((text) => {
    overwrittenValue.current ??= value;
    onSave(text);
  }, saveWithinMs);
  const error = draft === null ? undefined : schema?.safeParse(draft).error?.issues[0]?.message;

  return {
    value: draft ?? value,
    error,
    onChangeText(text) {
      setDraft(text);
      // Backspacing saves ever shorter prefixes, so a rejected blank restores the original text.
      const fallback = text.trim() === '' ? overwrittenValue.current : undefined;
      saveSoon(schema ? (schema.safeParse(text).data ?? fallback) : text);
    },
    onFocus() {
      overwrittenValue.current = undefined;
      setDraft((typed) => typed ?? value);
    },
    onBlur() {
      flush();
      if (!error) setDraft(null);
    },
  };
}

interface DelayedSave {
  /** Undefined withdraws the text that is waiting. */
  saveSoon: (text: string | undefined) => void;
  flush: () => void;
}

function useDelayedSave(onSave: (text: string) => void, withinMs = SAVE_WITHIN_MS): DelayedSave {
  const waiting = useRef<{ text?: string; timer?: ReturnType<typeof setTimeout> }>({});
  const latestSave = useRef(onSave);
  useLayoutEffect(() => {
    latestSave.current = onSave;
  });

  const flush = useCallback(() => {
    const { text, timer } = waiting.current;
    waiting.current = {};
    clearTimeout(timer);
    if (text !== undefined) latestSave.current(text);
  }, []);

  useEffect(() => {
    const appState = AppState.addEventListener('change', flush);
    return () => {
      appState.remove();
      flush();
    };
  }, [flush]);

  function saveSoon(text: string | undefined): void {
    waiting.current = { text, timer: waiting.current.timer ?? setTimeout(flush, withinMs) };
  }

  return { saveSoon, flush };
}
