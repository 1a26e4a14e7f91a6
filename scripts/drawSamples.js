// Redraws server/samples/media/. The results are committed, so a server needs neither fonts nor ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { SAMPLE_ARTICLES, SAMPLE_VIDEO } from '../server/samples/content/articles.js';
import { SAMPLE_PRODUCTS } from '../server/samples/content/products.js';
import { SAMPLE_SELLERS } from '../server/samples/content/sellers.js';
import { articleCover, productPicture, sellerLogo, videoSlide } from './sampleArt/scenes.js';
import { FONT_FAMILY } from './sampleArt/svg.js';

const MEDIA_DIR = fileURLToPath(new URL('../server/samples/media/', import.meta.url));
const FADE_SECONDS = 0.6;

/** sharp has no call that only registers a font, but one that it has drawn text with stays available to SVG. */
async function registerFonts() {
  for (const style of ['500Medium_Italic', '700Bold']) {
    const file = import.meta.resolve(
      `@expo-google-fonts/cormorant-garamond/${style}/CormorantGaramond_${style}.ttf`,
    );
    await sharp({ text: { text: 'a', font: FONT_FAMILY, fontfile: fileURLToPath(file) } }).toBuffer();
  }
}

const savePicture = (drawing, file) =>
  sharp(Buffer.from(drawing)).webp({ quality: 88, smartSubsample: true }).toFile(join(MEDIA_DIR, file));

async function saveVideo({ slides, secondsPerSlide, file, coverFile }) {
  const folder = await mkdtemp(join(tmpdir(), 'sample-video-'));
  const inputs = [];
  for (const [index, slide] of slides.entries()) {
    const product = SAMPLE_PRODUCTS.find(({ barcode }) => barcode === slide.barcode);
    const still = join(folder, `${index}.png`);
    await sharp(Buffer.from(videoSlide(slide, product))).toFile(still);
    if (index === 0) await savePicture(videoSlide(slide, product), coverFile);
    inputs.push('-loop', '1', '-i', still);
  }
  const fades = slides.slice(1).map((_, index) => {
    const from = index === 0 ? '[0]' : `[faded${index}]`;
    return `${from}[${index + 1}]xfade=duration=${FADE_SECONDS}:offset=${(index + 1) * secondsPerSlide}[faded${index + 1}]`;
  });
  // prettier-ignore
  execFileSync('ffmpeg', [
    '-y', '-loglevel', 'error', ...inputs,
    '-filter_complex', `${fades.join(';')};[faded${fades.length}]scale=960:540,format=yuv420p`,
    '-t', String(slides.length * secondsPerSlide),
    '-c:v', 'libx264', '-profile:v', 'main', '-crf', '26', '-g', '50', '-movflags', '+faststart',
    join(MEDIA_DIR, file),
  ]);
  await rm(folder, { recursive: true });
}

await registerFonts();
for (const product of SAMPLE_PRODUCTS) {
  for (const { view, file } of product.pictures) await savePicture(productPicture(product, view), file);
}
for (const seller of SAMPLE_SELLERS) await savePicture(sellerLogo(seller), `${seller.key}.webp`);
for (const article of SAMPLE_ARTICLES) await savePicture(articleCover(article), `${article.key}.webp`);
await saveVideo(SAMPLE_VIDEO);
