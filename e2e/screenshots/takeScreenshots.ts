import { resolve } from 'node:path';
import { Option, program } from 'commander';
import { execa } from 'execa';
import { PORTS } from '../../dev/stack/paths';
import { DEVICES, LOCALES, THEMES, type ScreenshotOptions } from './variants';

const E2E_DIRECTORY = new URL('..', import.meta.url);
const DEV_PREVIEW_URL = `http://localhost:${PORTS.preview}`;

function createListOption(flags: string, description: string, choices: object) {
  const names = Object.keys(choices);
  return new Option(flags, description).choices(names).default([names[0]]);
}

const { outputDirectory, filter, device, theme, language, fontScale, scale, workers } = program
  .name('npm run screenshots --')
  .requiredOption('--output-directory <directory>', 'where the PNG files are written')
  .option('--filter <pattern>', 'regular expression for file names and scenario titles', '.')
  .addOption(createListOption('--device <names...>', 'screen sizes', DEVICES))
  .addOption(createListOption('--theme <names...>', 'color schemes', THEMES))
  .addOption(createListOption('--language <codes...>', 'languages', LOCALES))
  .option('--font-scale <factor>', "the phone's system font size", '1')
  .option('--scale <factor>', 'pixels per point', '1')
  .option('--workers <count>', 'browsers that run in parallel', '2')
  .parse()
  .opts();

const options: ScreenshotOptions = {
  outputDirectory: resolve(outputDirectory),
  devices: device,
  themes: theme,
  languages: language,
  fontScale: Number(fontScale),
  scale: Number(scale),
};

const isDevRunning = await fetch(DEV_PREVIEW_URL).then(
  (response) => response.ok,
  () => false,
);
const runCommand = execa({ cwd: E2E_DIRECTORY, preferLocal: true, stdio: 'inherit' });
if (isDevRunning) {
  console.log(`Using the builds of the running preview at ${DEV_PREVIEW_URL}`);
} else {
  await runCommand`npm run build:packages --prefix ..`;
  await runCommand`npm run pretest`;
}

const { exitCode } = await runCommand({
  reject: false,
  env: {
    SCREENSHOT_OPTIONS: JSON.stringify(options),
    PREVIEW_URL: isDevRunning ? DEV_PREVIEW_URL : '',
  },
})`playwright test --config screenshots --grep ${filter} --workers ${workers}`;
process.exitCode = exitCode;
