import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/**
 * Runs `presentSheet`, which presents a system picker or share sheet, and hides every `Overlay`
 * until it settles. On iOS a `FullWindowOverlay` renders above presented view controllers.
 */
export async function runWithSystemSheet<Result>(
  presentSheet: () => Promise<Result>
): Promise<Result> {
  useOpenSheetCount.setState((count) => count + 1);
  try {
    return await presentSheet();
  } finally {
    useOpenSheetCount.setState((count) => count - 1);
  }
}

export function useIsSystemSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
