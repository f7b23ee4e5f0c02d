interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.82;

export function scaleDownToFit({ width, height }: Size, longestEdgePx: number): Size {
  const scale = Math.min(1, longestEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
