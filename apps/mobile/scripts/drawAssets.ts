/** Redraws the committed files in assets/. Run it after changing the balloon artwork. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  BALLOON_HEIGHT,
  BALLOON_PALETTES,
  BALLOON_WIDTH,
  getBalloonPaths,
  type BalloonPalette,
} from '@downwind/core/map';
import { Resvg } from '@resvg/resvg-js';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const CANVAS_SIZE = 1024;

const DAWN_PALETTE = {
  envelope: '#FFFFFF',
  gore: '#FFD2AE',
  centerGore: '#FFFFFF',
  basket: '#FFFFFF',
  outline: 'none',
};
const NIGHT_PALETTE = { ...BALLOON_PALETTES.live, basket: '#F5F5F5', outline: 'none' };
const SPLASH_PALETTE = {
  ...BALLOON_PALETTES.live,
  centerGore: '#FFD2AE',
  basket: '#8A5A2B',
  outline: 'none',
};
/** As a mask: black is cut out. */
const SILHOUETTE_PALETTE = { ...DAWN_PALETTE, gore: '#000000' };

/** Centered on the canvas. */
function drawBalloon(palette: BalloonPalette, height: number): string {
  const paths = getBalloonPaths(palette).map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const center = CANVAS_SIZE / 2;
  const transform = `translate(${center} ${center}) scale(${height / BALLOON_HEIGHT}) translate(${-BALLOON_WIDTH / 2} ${-BALLOON_HEIGHT / 2})`;
  return `<g transform="${transform}">${paths.join('')}</g>`;
}

function drawSilhouette(height: number): string {
  return `<mask id="balloon">${drawBalloon(SILHOUETTE_PALETTE, height)}</mask>
    <rect width="100%" height="100%" fill="#FFFFFF" mask="url(#balloon)"/>`;
}

function drawDawn(horizonY: number): string {
  return `<linearGradient id="sky" x1="0.3" y1="0" x2="0.6" y2="1">
      <stop offset="0" stop-color="#B71C1F"/><stop offset="0.4" stop-color="#D62828"/><stop offset="0.9" stop-color="#FF6A00"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <g transform="translate(0 ${horizonY})" fill="#6B0F0F">
      <path d="M0 20Q200 -50 480 30T1024 -30V500H0Z" opacity="0.3"/>
      <path d="M0 130Q300 50 600 95T1024 90V500H0Z" opacity="0.45"/>
    </g>`;
}

function writePng(fileName: string, content: string, size = CANVAS_SIZE): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render();
  writeFileSync(path.join(ASSET_DIRECTORY, fileName), image.asPng());
}

writePng('icon.png', drawDawn(840) + drawBalloon(DAWN_PALETTE, 720));
writePng('icon-dark.png', drawBalloon(NIGHT_PALETTE, 720));
// Android shows only the middle two thirds of an adaptive icon.
writePng('adaptive-background.png', drawDawn(730));
writePng('adaptive-foreground.png', drawBalloon(DAWN_PALETTE, 480));
writePng('adaptive-monochrome.png', drawSilhouette(480));
writePng('splash.png', drawBalloon(SPLASH_PALETTE, 860));
writePng('notification-icon.png', drawSilhouette(CANVAS_SIZE), 96);
