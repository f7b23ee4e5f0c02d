/** No-op on phones: the full icon font is bundled, so nothing is downloaded. */
export function registerIconSubset(): void {}
