import { findChromium } from '../dev/scripts/chromium';
import { findPostgresBinDirectory } from './support/postgres';

const missingPrograms = [
  !findChromium() && 'Chromium (put it on PATH, or set CHROMIUM_PATH)',
  !process.env.TEST_DATABASE_URL &&
    !findPostgresBinDirectory() &&
    'PostgreSQL (put initdb on PATH, or set TEST_DATABASE_URL)',
].filter(Boolean);

if (missingPrograms.length > 0) {
  console.error(`The tests require:\n${missingPrograms.map((name) => `- ${name}`).join('\n')}`);
  process.exit(1);
}
