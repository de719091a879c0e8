// Writes the launcher icons and launch screen images of both phone projects from assets/icon.svg.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from './expo-cli';

const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');
const ICON_SVG = readFileSync(path.join(FRONTEND_DIRECTORY, 'assets/icon.svg'), 'utf8');

/** `inset` crops the 108-unit canvas, whose margin is the safe zone of Android's adaptive icons. */
const IMAGE_TYPES = [
  { pattern: /(App-Icon.*\.png|ic_launcher\.webp)$/, inset: 16, isOpaque: true },
  { pattern: /ic_launcher_foreground\.webp$/, inset: -4, isOpaque: false },
  {
    pattern: /(splashscreen_logo|SplashScreenLogo\.imageset.image.*)\.png$/,
    inset: 0,
    isOpaque: false,
  },
];

async function generateIcons(): Promise<void> {
  for (const directory of ['android/app/src/main/res', 'ios/Endleaf/Images.xcassets']) {
    for (const name of readdirSync(path.join(FRONTEND_DIRECTORY, directory), {
      recursive: true,
      encoding: 'utf8',
    })) {
      const imageType = IMAGE_TYPES.find(({ pattern }) => pattern.test(name));
      if (!imageType) continue;
      const outputPath = path.join(FRONTEND_DIRECTORY, directory, name);
      const { width } = await sharp(readFileSync(outputPath)).metadata();
      const { inset, isOpaque } = imageType;
      const extent = 108 - 2 * inset;
      const svg = ICON_SVG.replace(
        /viewBox="[^"]+"/,
        `viewBox="${inset} ${inset} ${extent} ${extent}" width="${width}" height="${width}"`,
      );
      const image = isOpaque
        ? sharp(Buffer.from(svg)).removeAlpha()
        : sharp(Buffer.from(svg.replace(/<rect id="background"[^>]+>/, '')));
      await image.toFile(outputPath);
    }
  }
}

void generateIcons();
