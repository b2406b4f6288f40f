/** Renders the README's image from the output of `npm run screenshots`. */
import path from 'node:path';
import sharp from 'sharp';
import {PROJECT_DIRECTORY} from './stack/settings';

const SCREENSHOT_NAMES = [
  'ja-light/search-near-me',
  'ja-light/picker',
  'en-light/questionnaire-body',
  'en-light/chat-thread',
  'ja-dark/records',
];
const WIDTH = 390;
const HEIGHT = 844;
const GAP = 24;
const BACKGROUND = '#DDE4E8';
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="32"/></svg>`,
);

function renderScreen(name: string): Promise<Buffer> {
  return sharp(path.join(PROJECT_DIRECTORY, 'screenshots', `${name}.png`))
    .resize(WIDTH, HEIGHT)
    .composite([{input: CORNER_MASK, blend: 'dest-in'}])
    .toBuffer();
}

async function main(): Promise<void> {
  const screens = await Promise.all(SCREENSHOT_NAMES.map(renderScreen));
  await sharp(screens, {
    join: {across: screens.length, shim: GAP, background: 'transparent'},
  })
    .extend({
      top: GAP,
      right: GAP,
      bottom: GAP,
      left: GAP,
      background: BACKGROUND,
    })
    .flatten({background: BACKGROUND})
    .png({palette: true})
    .toFile(path.join(PROJECT_DIRECTORY, 'docs/screens.png'));
}

main();
