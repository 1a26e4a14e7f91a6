export const FONT_FAMILY = 'Cormorant Garamond';

const stops = (list) =>
  list
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');

// "round" is laid over a flat shape to light it as a cylinder, from the left.
const DEFINITIONS = `<defs>
  <linearGradient id="round">${stops([
    [0, '#3d2a24', 0.13],
    [0.07, '#3d2a24', 0.02],
    [0.1, '#fff', 0.05],
    [0.19, '#fff', 0.5],
    [0.3, '#fff', 0.1],
    [0.6, '#fff', 0],
    [0.62, '#3d2a24', 0],
    [0.92, '#3d2a24', 0.17],
    [1, '#3d2a24', 0.08],
  ])}</linearGradient>
  <linearGradient id="metal">${stops([
    [0, '#b8916f'],
    [0.2, '#f7e7d2'],
    [0.45, '#dcb995'],
    [0.85, '#a67e5d'],
    [1, '#cba886'],
  ])}</linearGradient>
  <filter id="blur" x="-50%" y="-300%" width="200%" height="700%"><feGaussianBlur stdDeviation="9"/></filter>
</defs>`;

export const svg = (width, height, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${DEFINITIONS}${content}</svg>`;

export const place = ({ x, y, scale = 1, rotate = 0 }, content) =>
  `<g transform="translate(${x} ${y}) rotate(${rotate}) scale(${scale})">${content}</g>`;

/** A line of text centred on x = 0. */
export const text = (content, { y, size, fill, spacing = 0, italic = false }) =>
  `<text x="${spacing / 2}" y="${y}" text-anchor="middle" font-family="${FONT_FAMILY}" font-size="${size}"
    font-weight="${italic ? 500 : 700}" font-style="${italic ? 'italic' : 'normal'}" letter-spacing="${spacing}"
    style="font-feature-settings:'lnum'" fill="${fill}">${content.replaceAll('&', '&amp;')}</text>`;

/** A stem with leaves in pairs, growing upwards from the origin. */
export function sprig(color, pairs = 5) {
  const leaf = `<path d="M0 0C-20-22-16-58 0-82C16-58 20-22 0 0Z" fill="${color}"/>`;
  const leaves = Array.from({ length: pairs }, (_, index) => {
    const scale = 1 - index * 0.08;
    const y = -60 - index * 56;
    return place({ x: 0, y, scale, rotate: -48 }, leaf) + place({ x: 0, y: y - 22, scale, rotate: 48 }, leaf);
  });
  const tip = -50 - pairs * 56;
  return `<path d="M0 0V${tip}" stroke="${color}" stroke-width="4"/>${leaves.join('')}${place({ x: 0, y: tip, scale: 0.7 }, leaf)}`;
}
