import { place, sprig, text } from './svg.js';
import { CREAM } from './tones.js';

// Every pack stands on the origin, centred, and is at most 600 tall.

const slab = ({ width, top, bottom, radius = 6 }, fill) =>
  `<rect x="${-width / 2}" y="${-top}" width="${width}" height="${top - bottom}" rx="${radius}" fill="${fill}"/>`;
const path = (outline, fill) => `<path d="${outline}" fill="${fill}"/>`;
const lit = (draw, shape, fill) => draw(shape, fill) + draw(shape, 'url(#round)');
const metal = (shape) => slab(shape, 'url(#metal)');
const shadow = (width) =>
  `<ellipse cx="18" cy="0" rx="${width / 2 + 22}" ry="13" fill="#4a332c" opacity=".3" filter="url(#blur)"/>`;

function shoulders({ width, height, neck, slope }) {
  const half = width / 2;
  return `M${-half} -26V${slope - height}Q${-half} ${-height} ${-neck / 2} ${-height}H${neck / 2}Q${half} ${-height} ${half} ${slope - height}V-26Q${half} 0 ${half - 26} 0H${26 - half}Q${-half} 0 ${-half} -26Z`;
}

function ribs({ width, top, bottom }) {
  const lines = Array.from(
    { length: Math.floor(width / 9) },
    (_, index) => `M${6 - width / 2 + index * 9} ${-top}V${-bottom}`,
  );
  return `<path d="${lines.join('')}" stroke="#3d2a24" stroke-opacity=".1" stroke-width="2"/>`;
}

/** The lettering, 200 tall around its centre. A pack with no product gets a sprig in its place. */
function lettering(product, ink, { y, scale = 1 }) {
  if (!product)
    return place({ x: 0, y: y + 62 * scale, scale: 0.42 * scale }, `<g opacity=".55">${sprig(ink, 3)}</g>`);
  const [first, second] = product.range.split(' ');
  return place(
    { x: 0, y, scale },
    text(product.brand.toUpperCase(), { y: -78, size: 17, spacing: 3.5, fill: ink }) +
      `<path d="M-16 -60H16" stroke="${ink}" stroke-width="1.2"/>` +
      text(first, { y: -14, size: 47, italic: true, fill: ink }) +
      text(second, { y: 26, size: 47, italic: true, fill: ink }) +
      text(product.type, { y: 64, size: 21, fill: ink }) +
      text(`${product.size} · SAMPLE`, { y: 94, size: 13, spacing: 1.5, fill: ink }),
  );
}

function labelledBottle(product, tone, { label, scale, ...shape }) {
  const outline = shoulders(shape);
  return (
    path(outline, tone.body) +
    slab({ width: shape.width, radius: 0, ...label }, CREAM) +
    path(outline, 'url(#round)') +
    lettering(product, tone.ink, { y: -(label.top + label.bottom) / 2, scale })
  );
}

export const PACKS = {
  pump: (product, tone) =>
    shadow(232) +
    lit(slab, { width: 26, top: 560, bottom: 490 }, CREAM) +
    lit(
      path,
      'M-34-590H30Q42-590 42-578V-548H-34L-100-556L-106-544L-122-548L-114-574Q-110-584-96-585Z',
      tone.deep,
    ) +
    metal({ width: 96, top: 504, bottom: 440 }) +
    labelledBottle(product, tone, {
      width: 232,
      height: 446,
      neck: 96,
      slope: 76,
      label: { top: 330, bottom: 66 },
    }),

  dropper: (product, tone) =>
    shadow(236) +
    lit(path, 'M-33-440V-540A33 36 0 0 1 33-540V-440Z', tone.ink) +
    metal({ width: 108, top: 450, bottom: 356 }) +
    labelledBottle(product, tone, {
      width: 236,
      height: 362,
      neck: 104,
      slope: 62,
      label: { top: 276, bottom: 42 },
    }),

  bottle: (product, tone) =>
    shadow(216) +
    metal({ width: 104, top: 480, bottom: 456 }) +
    lit(slab, { width: 118, top: 584, bottom: 474, radius: 12 }, CREAM) +
    lit(path, shoulders({ width: 216, height: 462, neck: 130, slope: 44 }), tone.body) +
    lettering(product, tone.ink, { y: -240 }),

  tube: (product, tone) =>
    shadow(160) +
    lit(slab, { width: 164, top: 96, bottom: 0, radius: 14 }, CREAM) +
    lit(
      path,
      'M-132-548H132C124-400 98-230 86-118Q85-102 70-102H-70Q-85-102-86-118C-98-230-124-400-132-548Z',
      tone.body,
    ) +
    metal({ width: 160, top: 106, bottom: 92, radius: 3 }) +
    lit(slab, { width: 268, top: 580, bottom: 546, radius: 4 }, tone.body) +
    ribs({ width: 268, top: 576, bottom: 550 }) +
    lettering(product, tone.ink, { y: -370, scale: 1.08 }),

  jar: (product, tone) =>
    shadow(380) +
    lit(slab, { width: 384, top: 262, bottom: 0, radius: 44 }, tone.body) +
    metal({ width: 364, top: 272, bottom: 250, radius: 3 }) +
    lit(slab, { width: 388, top: 368, bottom: 268, radius: 16 }, CREAM) +
    lettering(product, tone.ink, { y: -128, scale: 1.04 }),

  tub: (product, tone) =>
    shadow(300) +
    lit(slab, { width: 210, top: 420, bottom: 390 }, tone.body) +
    lit(slab, { width: 240, top: 490, bottom: 412, radius: 12 }, tone.deep) +
    ribs({ width: 232, top: 480, bottom: 420 }) +
    labelledBottle(product, tone, {
      width: 304,
      height: 400,
      neck: 210,
      slope: 56,
      label: { top: 316, bottom: 46 },
      scale: 1.12,
    }),

  carton: (product, tone) =>
    shadow(340) +
    place(
      { x: -26, y: 0 },
      path('M144 0L200-22V-506L144-490Z', tone.deep) +
        path('M-144-490L-82-506H200L144-490Z', tone.soft) +
        slab({ width: 288, top: 490, bottom: 0, radius: 0 }, tone.body) +
        path('M-112-40V-330A112 112 0 0 1 112-330V-40Z', CREAM) +
        place({ x: 0, y: -322, scale: 0.28 }, sprig(tone.deep, 3)) +
        lettering(product, tone.ink, { y: -190, scale: 1.08 }),
    ),
};
