import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {PROJECT_DIRECTORY} from './stack/settings';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Haribiyori/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

/** The size of the logo in `LaunchScreen`. */
const LAUNCH_LOGO_SIZE = 128;
const LAUNCHER_ICON_SIZE = 48;
const ADAPTIVE_LAYER_SIZE = 108;
const NOTIFICATION_ICON_SIZE = 24;
const APP_STORE_ICON_SIZE = 1024;

function readAsset(fileName: string): string {
  return readFileSync(
    path.join(PROJECT_DIRECTORY, 'src/assets', fileName),
    'utf8',
  );
}

function renderSvg(svg: string, size: number) {
  return sharp(Buffer.from(svg)).resize(size, size);
}

async function writePng(
  image: ReturnType<typeof renderSvg>,
  relativePath: string,
): Promise<void> {
  const file = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(file), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(file);
}

async function main(): Promise<void> {
  const appIcon = readAsset('app-icon.svg');
  // Android 7 does not mask launcher icons.
  const roundedAppIcon = appIcon.replace('<rect ', '<rect rx="200" ');
  // The first rect is the background. A launcher shows the middle two thirds of the layer.
  const adaptiveForeground = appIcon
    .replace(/<rect [^>]*>/, '')
    .replace('viewBox="0 0 1024 1024"', 'viewBox="-256 -256 1536 1536"');
  const logo = readAsset('logo.svg').replaceAll('currentColor', 'white');
  // The needles would be thinner than a pixel in the status bar.
  const boldLogo = logo.replace(
    '<g ',
    '<g stroke="white" stroke-width="6" stroke-linejoin="round" ',
  );

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      renderSvg(roundedAppIcon, LAUNCHER_ICON_SIZE * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    );
    await writePng(
      renderSvg(adaptiveForeground, ADAPTIVE_LAYER_SIZE * scale),
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
    );
    await writePng(
      renderSvg(logo, LAUNCH_LOGO_SIZE * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/logo.png`,
    );
    await writePng(
      renderSvg(boldLogo, NOTIFICATION_ICON_SIZE * scale),
      `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
    );
  }
  for (const scale of IOS_SCALES) {
    await writePng(
      renderSvg(logo, LAUNCH_LOGO_SIZE * scale),
      `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    );
  }
  // The App Store rejects an icon with an alpha channel.
  await writePng(
    renderSvg(appIcon, APP_STORE_ICON_SIZE).removeAlpha(),
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  );
}

main();
