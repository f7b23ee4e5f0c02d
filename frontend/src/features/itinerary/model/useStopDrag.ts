import type { ItineraryItem } from '@dayfarer/core/records';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ItineraryRow } from './rows';
import { edgeScrollSpeed, nearestSlot, targetOf, type DragPosition } from './slots';
import { getViewportOffset } from './viewportOffset';
import type { StopTarget } from './stopEdits';

/** A stalled frame must not fling the list. */
const LONGEST_FRAME_MS = 50;

/** The gesture callbacks of a stop's handle. `y` is the pointer's screen coordinate. */
export interface DragHandlers {
  onTouchDown(y: number): void;
  onDragStart(itemId: string): void;
  onDragMove(y: number): void;
  /** `y` is null if the gesture was cancelled. */
  onDragEnd(y: number | null): void;
  /** Still true for the click that ends a drag with a mouse. */
  isDragging(): boolean;
}

export interface Drag extends DragPosition {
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
  dragHandlers: DragHandlers;
  translationY: SharedValue<number>;
}

/** Drags over a recycling list, so a trip of any length keeps only a screenful of rows mounted. */
export function useStopDrag({ rows, listRef, onDrop }: DragOptions): StopDrag {
  const [activeDrag, setActiveDrag] = useState<Omit<Drag, 'slot'> | null>(null);
  const [slot, setSlot] = useState(0);
  const translationY = useSharedValue(0);
  const activeDragRef = useRef(activeDrag);
  const touchY = useRef(0);
  const latest = useRef({ rows, onDrop });
  useLayoutEffect(() => {
    latest.current = { rows, onDrop };
  });

  const dragHandlers = useMemo<DragHandlers>(
    () => ({
      onTouchDown(y) {
        touchY.current = y;
        translationY.set(0);
      },
      onDragStart(itemId) {
        activeDragRef.current =
          listRef.current && measureDrag(listRef.current, latest.current.rows, itemId);
        setActiveDrag(activeDragRef.current);
        setSlot((activeDragRef.current?.from ?? 0) + 1);
      },
      onDragMove: (y) => translationY.set(y - touchY.current),
      onDragEnd(y) {
        const [list, dragged] = [listRef.current, activeDragRef.current];
        setTimeout(() => (activeDragRef.current = null));
        setActiveDrag(null);
        if (y === null || !list || !dragged) return;
        const row = dragged.rows[dragged.from];
        const droppedIn = slotUnder(list, dragged, y - touchY.current);
        const target = targetOf(dragged.rows, dragged.from, droppedIn);
        if (target && row?.type === 'stop') latest.current.onDrop(row.item, target);
      },
      isDragging: () => activeDragRef.current !== null,
    }),
    [listRef, translationY]
  );

  useEffect(() => {
    const list = listRef.current;
    if (!activeDrag || !list) return;
    return runOnEachFrame((elapsedMs) => {
      const middle = activeDrag.startTop + translationY.get() + activeDrag.height / 2;
      const speed = edgeScrollSpeed(middle, translationY.get(), list.getWindowSize().height);
      const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + speed * elapsedMs);
      if (speed !== 0) list.scrollToOffset({ offset, animated: false });
      setSlot(slotUnder(list, activeDrag, translationY.get()));
    });
  }, [activeDrag, listRef, translationY]);

  const drag = useMemo(() => activeDrag && { ...activeDrag, slot }, [activeDrag, slot]);
  return { drag, dragHandlers, translationY };
}

type List = FlashListRef<ItineraryRow>;

function measureDrag(list: List, rows: Drag['rows'], itemId: string): Omit<Drag, 'slot'> | null {
  const from = rows.findIndex((row) => row.key === itemId);
  const height = list.getLayout(from)?.height;
  if (!height) return null;
  const lowestTop = list.getWindowSize().height - height;
  return { rows, from, height, startTop: getViewportOffset(list, from), lowestTop };
}

function slotUnder(list: List, activeDrag: Omit<Drag, 'slot'>, translationY: number): number {
  const top = clamp(activeDrag.startTop + translationY, 0, activeDrag.lowestTop);
  return nearestSlot(activeDrag.rows, activeDrag, top, (index) => getViewportOffset(list, index));
}

function runOnEachFrame(step: (elapsedMs: number) => void): () => void {
  let previous: number | undefined;
  let frame = requestAnimationFrame(function run(now) {
    step(Math.min(now - (previous ?? now), LONGEST_FRAME_MS));
    previous = now;
    frame = requestAnimationFrame(run);
  });
  return () => cancelAnimationFrame(frame);
}
