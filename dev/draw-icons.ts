import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MARK, markSvg } from '@mynah/core/mark';
import sharp from 'sharp';

const inFrontend = (file: string) => path.join(import.meta.dirname, '../frontend', file);
const picture = (options: Parameters<typeof markSvg>[0]) => sharp(Buffer.from(markSvg(options)));

/** Android draws a notification's icon from its alpha alone. */
function silhouette() {
  const parts = MARK.shapes.filter(({ name }) => name !== 'body');
  const paths = parts.map(
    ({ name, d }) =>
      `<path d="${d}" color="${name === 'eye patch' ? '#000' : '#fff'}" fill="currentColor" stroke="currentColor"/>`,
  );
  const bird = `<mask id="bird">${paths.join('')}</mask><rect width="100" height="100" fill="#fff" mask="url(#bird)"/>`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="8 9 90 90">${bird}</svg>`),
  );
}

await mkdir(inFrontend('assets/brand'), { recursive: true });
await Promise.all([
  // The App Store refuses an icon with an alpha channel, and rounds the corners itself.
  picture({ size: 1024, rounding: 0 }).removeAlpha().toFile(inFrontend('assets/brand/icon.png')),
  // Android shows the middle two thirds of an adaptive icon, often as a circle.
  picture({ size: 1024, rounding: 0, bleed: 0.29 }).toFile(inFrontend('assets/brand/adaptive-icon.png')),
  silhouette().toFile(inFrontend('assets/brand/notification-icon.png')),
  picture({ size: 512 }).toFile(inFrontend('assets/brand/splash.png')),
  picture({ size: 180, rounding: 0 }).toFile(inFrontend('public/apple-touch-icon.png')),
  writeFile(inFrontend('public/favicon.svg'), markSvg()),
]);
