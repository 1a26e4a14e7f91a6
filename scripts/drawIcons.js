// Draws the app's icons into assets/. Run it again after changing the mark or the theme's colours.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors } from '../utils/theme.js';

const DROP = 'M50 13C50 13 23 42 23 60a27 27 0 0 0 54 0C77 42 50 13 50 13Z';
const BARS = [
  { x: 35, width: 4 },
  { x: 41.5, width: 2 },
  { x: 46, width: 6 },
  { x: 54.5, width: 2 },
  { x: 59, width: 6 },
];

/** A drop with a barcode cut out of it, on a 100-unit square. */
function drawMark({ scale, color, ground = '' }) {
  const bars = BARS.map(({ x, width }) => `<rect x="${x}" y="49" width="${width}" height="23" rx="1"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">
    <linearGradient id="rose" x2="0.4" y2="1">
      <stop stop-color="${colors.rose}"/><stop offset="1" stop-color="${colors.accent}"/>
    </linearGradient>
    <mask id="cut"><rect width="100" height="100" fill="white"/>${bars.join('')}</mask>
    ${ground}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${DROP}" fill="${color}" mask="url(#cut)"/>
    </g>
  </svg>`;
}

const onRose = (corner) =>
  drawMark({
    scale: 0.86,
    color: colors.page,
    ground: `<rect width="100" height="100" rx="${corner}" fill="url(#rose)"/>`,
  });

const ICONS = [
  // The App Store refuses an icon that has an alpha channel.
  { name: 'icon', size: 1024, svg: onRose(0), isOpaque: true },
  // Android may crop all but the middle 61%.
  { name: 'adaptive-icon', size: 1024, svg: drawMark({ scale: 0.6, color: colors.page }) },
  { name: 'splash', size: 512, svg: onRose(50) },
  { name: 'mark', size: 144, svg: onRose(50) },
];

for (const { name, size, svg, isOpaque } of ICONS) {
  const picture = sharp(Buffer.from(svg)).resize(size);
  if (isOpaque) picture.removeAlpha();
  await picture
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
