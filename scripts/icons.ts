// Draws the pictures in mobile/assets. Run with `npx tsx scripts/icons.ts`.
import { join } from 'node:path';

import { launchChromium } from './chromium.ts';
import { INTENSITY_COLOUR, INTENSITY_COLOUR_ON_DARK } from '@storm-alert/domain';

const NAVY = '#0C2547';
const BLUE = '#1C93C4';
const SKY = '#8FDCF5';
const AMBER = '#E9A13B';
const SLATE = '#55657D';
const WHITE = '#FFFFFF';

const DROP = 'M0 -14 Q10 -2 10 4 a10 10 0 0 1 -20 0 Q-10 -2 0 -14 Z';
/** The app's mark is drawn around the origin, with the outer ring at radius 380. */
const BOLT = 'M74 -268 L-158 44 H-18 L-70 268 L162 -52 H22 Z';
const SWEEP_SLICES = 5;
const SWEEP_SLICE_DEGREES = 15;
const BEAM_DEGREES = -28;

function onRim(degrees: number): [x: number, y: number] {
  const radians = (degrees * Math.PI) / 180;
  return [380 * Math.cos(radians), 380 * Math.sin(radians)];
}

function bolt(colour: string, edge = 28): string {
  return `<path d="${BOLT}" fill="${colour}" stroke="${colour}" stroke-width="${edge}" stroke-linejoin="round"/>`;
}

function ring(radius: number, colour: string, width: number, opacity = 1): string {
  return `<circle r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}" opacity="${opacity}"/>`;
}

/** Leaves a gap around the bolt, so that it stands clear of the rings on any ground. */
function behindBolt(drawing: string, gap: number): string {
  return `<mask id="gap"><circle r="512" fill="${WHITE}"/>${bolt('black', 28 + 2 * gap)}</mask>
    <g mask="url(#gap)">${drawing}</g>`;
}

/** Overlapping wedges, so that the glow fades behind the beam. */
function sweep(): string {
  const [x, y] = onRim(BEAM_DEGREES);
  const wedges = Array.from({ length: SWEEP_SLICES }, (_, slice) => {
    const tail = onRim(BEAM_DEGREES - (slice + 1) * SWEEP_SLICE_DEGREES);
    return `<path d="M0 0 L${tail} A380 380 0 0 1 ${x} ${y} Z" fill="${BLUE}" opacity="0.16"/>`;
  });
  return `${wedges.join('')}<path d="M0 0 L${x} ${y}" stroke="${SKY}" stroke-width="14"/>`;
}

const [blipX, blipY] = onRim(BEAM_DEGREES);
const RADAR = `${sweep()}${ring(180, BLUE, 14, 0.45)}${ring(280, BLUE, 16, 0.7)}${ring(380, BLUE, 22)}
  <circle cx="${blipX}" cy="${blipY}" r="30" fill="${SKY}"/>`;
const MARK = behindBolt(RADAR, 20) + bolt(AMBER);

function silhouette(ringColour: string, boltColour: string): string {
  return ring(380, ringColour, 64) + bolt(boltColour);
}

function square(halfSide: number): string {
  return `${-halfSide} ${-halfSide} ${2 * halfSide} ${2 * halfSide}`;
}

interface Drawing {
  file: string;
  width: number;
  height?: number;
  viewBox: string;
  drawing: string;
}

/** The head of a track, pointing north from the origin. */
function arrow(file: string, fill: string, rim: string): Drawing {
  const drawing = `<path d="M0 -17 L14 14 L0 7 L-14 14 Z" fill="${fill}" stroke="${rim}" stroke-width="6"
    stroke-linejoin="round" paint-order="stroke"/>`;
  return { file, width: 44, viewBox: square(22), drawing };
}

/** What a track's label is written on. The map stretches it to the text. */
function plate(file: string, fill: string): Drawing {
  const drawing = `<rect x="1" y="1" width="78" height="38" rx="10" fill="${fill}"/>`;
  return { file, width: 80, height: 40, viewBox: '0 0 80 40', drawing };
}

function smallBolt(colour: string): string {
  return `<g transform="scale(0.058)">${bolt(colour)}</g>`;
}

function stroke(path: string, colour: string): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** A pin with a sign in its head, so that colour is never the only cue. */
function pin(file: string, fill: string, sign: string, rim = WHITE): Drawing {
  const drawing = `<path d="M0 43 C-6 32 -24.5 18.5 -24.5 0 a24.5 24.5 0 0 1 49 0 C24.5 18.5 6 32 0 43 Z"
    fill="${fill}" stroke="${rim}" stroke-width="4.5" stroke-linejoin="round"/>${sign}`;
  return { file, width: 81, height: 109, viewBox: '-27 -27 54 72.6', drawing };
}

const PICTURES: Drawing[] = [
  plate('plate-light.png', WHITE),
  plate('plate-dark.png', NAVY),
  {
    file: 'town.png',
    width: 20,
    viewBox: square(10),
    drawing: `<circle r="8.5" fill="${SLATE}" stroke="${WHITE}" stroke-width="3"/>`,
  },
  arrow('arrow-light.png', NAVY, WHITE),
  arrow('arrow-dark.png', WHITE, NAVY),
  {
    file: 'icon.png',
    width: 1024,
    viewBox: square(512),
    drawing: `<circle r="1024" fill="${NAVY}"/>${MARK}`,
  },
  // Android's launchers keep only a circle of 66/108 of the side.
  { file: 'adaptive-icon.png', width: 1024, viewBox: square(740), drawing: MARK },
  {
    file: 'splash.png',
    width: 512,
    viewBox: square(480),
    drawing: `<circle r="470" fill="${NAVY}"/>${MARK}`,
  },
  {
    file: 'notification-icon.png',
    width: 96,
    viewBox: square(450),
    drawing: silhouette(WHITE, WHITE),
  },
  {
    file: 'favicon.png',
    width: 48,
    viewBox: square(480),
    drawing: `<circle r="480" fill="${NAVY}"/>${silhouette(BLUE, AMBER)}`,
  },
  pin('pin.png', BLUE, `<circle r="8.5" fill="${WHITE}"/>`),
  pin('pin-spot.png', NAVY, `${ring(11, WHITE, 4)}<circle r="4" fill="${WHITE}"/>`),
  pin('pin-clear.png', BLUE, stroke('M-10 1 L-3 8 L10 -7', WHITE)),
  pin('pin-shower.png', BLUE, `<path d="${DROP}" fill="${WHITE}"/>`),
  pin('pin-unknown.png', SLATE, stroke('M-7 -6 A7 7 0 1 1 2 0.5 Q0 1.5 0 4 M0 13 v0', WHITE)),
  pin('pin-watch.png', WHITE, stroke('M0 -11 V3 M0 12 v0', NAVY), AMBER),
  pin('pin-2.png', INTENSITY_COLOUR[2], smallBolt(NAVY)),
  pin('pin-3.png', INTENSITY_COLOUR[3], smallBolt(WHITE)),
  pin('pin-4.png', INTENSITY_COLOUR[4], smallBolt(WHITE)),
  pin('pin-4-dark.png', INTENSITY_COLOUR_ON_DARK[4], smallBolt(NAVY), NAVY),
];

const browser = await launchChromium();
const page = await browser.newPage();
for (const { file, width, height = width, viewBox, drawing } of PICTURES) {
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<svg viewBox="${viewBox}" width="${width}" height="${height}" style="position:fixed;inset:0">${drawing}</svg>`,
  );
  await page.screenshot({
    path: join(import.meta.dirname, '../mobile/assets', file),
    omitBackground: true,
  });
}
await browser.close();
