export const ANALYSIS_SIDE_PIXELS = 512;

/** The size at which a picture is analysed: enough skin to sample, and little to decode in JavaScript. */
export function analysisSize({ width, height }) {
  const scale = Math.min(1, ANALYSIS_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
