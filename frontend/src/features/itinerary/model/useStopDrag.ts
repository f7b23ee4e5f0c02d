import type { ItineraryItem } from '@dayfarer/core/records';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ItineraryRow } from './rows';
import { edgeScrollSpeed, nearestSlot, targetOf, type Lift } from './slots';
import { getViewportOffset } from './viewportOffset';
import type { StopTarget } from './stopEdits';

/** A stalled frame must not fling the list. */
const LONGEST_FRAME_MS = 50;

/** What a stop's handle reports. `y` is the finger's place on the screen. */
export interface Grip {
  touch(y: number): void;
  lift(itemId: string): void;
  carry(y: number): void;
  /** Null when the system took the touch away. */
  release(y: number | null): void;
  /** Still true for the click that ends a drag with a mouse. */
  isHeld(): boolean;
}

export interface Drag extends Lift {
  /** The rows as they were at the lift, so that a sync moves nothing under the finger. */
  rows: readonly ItineraryRow[];
  /** From the top of the list's viewport. */
  startTop: number;
  lowestTop: number;
}

interface DragOptions {
  rows: readonly ItineraryRow[];
  listRef: RefObject<FlashListRef<ItineraryRow> | null>;
  onDrop: (item: ItineraryItem, target: StopTarget) => void;
}

interface StopDrag {
  drag: Drag | null;
  grip: Grip;
  travel: SharedValue<number>;
}

/** Drags over a recycling list, so a trip of any length keeps only a screenful of rows mounted. */
export function useStopDrag({ rows, listRef, onDrop }: DragOptions): StopDrag {
  const [held, setHeld] = useState<Omit<Drag, 'slot'> | null>(null);
  const [slot, setSlot] = useState(0);
  const travel = useSharedValue(0);
  const heldRef = useRef(held);
  const touchY = useRef(0);
  const latest = useRef({ rows, onDrop });
  useLayoutEffect(() => {
    latest.current = { rows, onDrop };
  });

  const grip = useMemo<Grip>(
    () => ({
      touch(y) {
        touchY.current = y;
        travel.set(0);
      },
      lift(itemId) {
        heldRef.current = listRef.current && pickUp(listRef.current, latest.current.rows, itemId);
        setHeld(heldRef.current);
        setSlot((heldRef.current?.from ?? 0) + 1);
      },
      carry: (y) => travel.set(y - touchY.current),
      release(y) {
        const [list, lifted] = [listRef.current, heldRef.current];
        setTimeout(() => (heldRef.current = null));
        setHeld(null);
        if (y === null || !list || !lifted) return;
        const row = lifted.rows[lifted.from];
        const droppedIn = slotUnder(list, lifted, y - touchY.current);
        const target = targetOf(lifted.rows, lifted.from, droppedIn);
        if (target && row?.type === 'stop') latest.current.onDrop(row.item, target);
      },
      isHeld: () => heldRef.current !== null,
    }),
    [listRef, travel]
  );

  useEffect(() => {
    const list = listRef.current;
    if (!held || !list) return;
    return eachFrame((elapsedMs) => {
      const middle = held.startTop + travel.get() + held.height / 2;
      const speed = edgeScrollSpeed(middle, travel.get(), list.getWindowSize().height);
      const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + speed * elapsedMs);
      if (speed !== 0) list.scrollToOffset({ offset, animated: false });
      setSlot(slotUnder(list, held, travel.get()));
    });
  }, [held, listRef, travel]);

  const drag = useMemo(() => held && { ...held, slot }, [held, slot]);
  return { drag, grip, travel };
}

type List = FlashListRef<ItineraryRow>;

function pickUp(list: List, rows: Drag['rows'], itemId: string): Omit<Drag, 'slot'> | null {
  const from = rows.findIndex((row) => row.key === itemId);
  const height = list.getLayout(from)?.height;
  if (!height) return null;
  const lowestTop = list.getWindowSize().height - height;
  return { rows, from, height, startTop: getViewportOffset(list, from), lowestTop };
}

function slotUnder(list: List, held: Omit<Drag, 'slot'>, travel: number): number {
  const top = clamp(held.startTop + travel, 0, held.lowestTop);
  return nearestSlot(held.rows, held, top, (index) => getViewportOffset(list, index));
}

function eachFrame(step: (elapsedMs: number) => void): () => void {
  let previous: number | undefined;
  let frame = requestAnimationFrame(function run(now) {
    step(Math.min(now - (previous ?? now), LONGEST_FRAME_MS));
    previous = now;
    frame = requestAnimationFrame(run);
  });
  return () => cancelAnimationFrame(frame);
}
