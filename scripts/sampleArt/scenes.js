import { PACKS } from './packs.js';
import { place, sprig, svg, text } from './svg.js';
import { CREAM, TONES } from './tones.js';

const room = (tone, floorY) =>
  `<rect width="100%" height="100%" fill="${tone.wash}"/>
   <rect y="${floorY}" width="100%" height="100%" fill="${tone.soft}" opacity=".75"/>`;
const arch = (tone, { x, radius, top, floorY }) =>
  `<path d="M${x - radius} ${floorY}V${top + radius}a${radius} ${radius} 0 0 1 ${radius * 2} 0V${floorY}Z" fill="${tone.soft}" opacity=".7"/>`;
const disc = (tone, { x, y, radius }) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${tone.soft}" opacity=".7"/>`;
const leaves = (tone, position) => `<g opacity=".4">${place(position, sprig(tone.deep))}</g>`;
const pebble = (tone, position) =>
  place(
    position,
    `<ellipse cx="8" rx="58" ry="7" fill="#4a332c" opacity=".25" filter="url(#blur)"/>
     <path d="M-54-18C-54-50-14-58 14-52S58-30 54-14S20 2-6 2S-54 0-54-18Z" fill="${CREAM}"/>
     <path d="M-50-8C-20 0 30-6 52-28C62 0 20 2-6 2S-44 0-50-8Z" fill="${tone.body}" opacity=".45"/>`,
  );

const PACK_SCALES = { jar: 1.3, tub: 1.2, carton: 1.18 };

const PRODUCT_VIEWS = {
  front(product, tone) {
    // The check digit varies the backdrop, so that neighbours in a grid differ.
    const variety = Number(product.barcode.at(-1));
    const side = variety % 2 === 0 ? 1 : -1;
    return (
      room(tone, 720) +
      (variety < 5
        ? arch(tone, { x: 450, radius: 290, top: 70, floorY: 720 })
        : disc(tone, { x: 450, y: 400, radius: 315 })) +
      leaves(tone, { x: 450 + side * 170, y: 722, rotate: side * 22, scale: 1.15 }) +
      place(
        { x: 450, y: 780, scale: PACK_SCALES[product.pack] ?? 1.12 },
        PACKS[product.pack](product, tone),
      ) +
      pebble(tone, { x: 450 - side * 290, y: 812 })
    );
  },
  boxed: (product, tone) =>
    room(tone, 700) +
    disc(tone, { x: 450, y: 390, radius: 305 }) +
    place({ x: 310, y: 750, scale: 1.14 }, PACKS.carton(product, tone)) +
    place({ x: 630, y: 800, scale: 0.92 }, PACKS[product.pack](product, tone)),
  close: (product, tone) =>
    room(tone, 900) +
    leaves(tone, { x: 190, y: 900, rotate: -12, scale: 1.9 }) +
    place({ x: 430, y: 900, scale: 2.1, rotate: 7 }, PACKS[product.pack](product, tone)),
};

export const productPicture = (product, view) =>
  svg(900, 900, PRODUCT_VIEWS[view](product, TONES[product.tone]));

export function sellerLogo(seller) {
  const tone = TONES[seller.tone];
  const initials = seller.name
    .replace('The ', '')
    .match(/\p{Lu}/gu)
    .slice(0, 2)
    .join('');
  return svg(
    400,
    400,
    `<rect width="400" height="400" fill="${tone.soft}"/>
     <circle cx="200" cy="200" r="160" fill="${tone.wash}" stroke="${tone.deep}" stroke-width="3"/>` +
      place({ x: 200, y: 142, scale: 0.26 }, sprig(tone.deep, 3)) +
      place(
        { x: 200, y: 0 },
        text(initials, { y: 254, size: 132, italic: true, fill: tone.ink }) +
          text('SAMPLE', { y: 306, size: 22, spacing: 6, fill: tone.ink }),
      ),
  );
}

export function articleCover(article) {
  const tone = TONES[article.tone];
  const [left, middle, right] = article.packs.map((pack) => PACKS[pack]);
  return svg(
    1280,
    800,
    room(tone, 610) +
      arch(tone, { x: 640, radius: 330, top: 70, floorY: 610 }) +
      leaves(tone, { x: 250, y: 612, rotate: -18, scale: 1.15 }) +
      leaves(tone, { x: 1040, y: 612, rotate: 20, scale: 0.95 }) +
      place({ x: 390, y: 660, scale: 0.72 }, left(null, TONES.oat)) +
      place({ x: 890, y: 660, scale: 0.72 }, right(null, article.tone === 'rose' ? TONES.sage : TONES.rose)) +
      place({ x: 640, y: 690, scale: 0.86 }, middle(null, tone)) +
      pebble(tone, { x: 1090, y: 712 }) +
      place({ x: 1170, y: 0 }, text('SAMPLE', { y: 60, size: 22, spacing: 6, fill: tone.ink })),
  );
}

export function videoSlide(slide, product) {
  const tone = TONES[product.tone];
  return svg(
    1280,
    720,
    room(tone, 600) +
      arch(tone, { x: 900, radius: 240, top: 50, floorY: 600 }) +
      leaves(tone, { x: 1040, y: 602, rotate: 22 }) +
      place({ x: 900, y: 650, scale: 0.94 }, PACKS[product.pack](product, tone)) +
      place(
        { x: 350, y: 330 },
        text(slide.step, { y: -110, size: 30, spacing: 8, fill: tone.ink }) +
          text(slide.heading, { y: 10, size: 124, italic: true, fill: tone.ink }) +
          text(slide.caption, { y: 84, size: 44, fill: tone.ink }),
      ),
  );
}
