// Draws the pictures in mobile/assets. Run with `npx tsx scripts/icons.ts`.
import { join } from 'node:path';

import { launchChromium } from './chromium.ts';

const NAVY = '#0C2547';
const BLUE = '#1C93C4';
const SKY = '#8FDCF5';
const AMBER = '#E9A13B';
const WHITE = '#FFFFFF';

/** Everything but the pin is drawn around the origin, with the outer ring at radius 380. */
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

interface Picture {
  file: string;
  width: number;
  height?: number;
  viewBox: string;
  drawing: string;
}

/** The head of a track, pointing north from the origin. */
function arrow(file: string, fill: string, rim: string): Picture {
  const drawing = `<path d="M0 -17 L14 14 L0 7 L-14 14 Z" fill="${fill}" stroke="${rim}" stroke-width="6"
    stroke-linejoin="round" paint-order="stroke"/>`;
  return { file, width: 44, viewBox: square(22), drawing };
}

/** What a track's label is written on. The map stretches it to the text. */
function plate(file: string, fill: string): Picture {
  const drawing = `<rect x="1" y="1" width="78" height="38" rx="15" fill="${fill}"/>`;
  return { file, width: 80, height: 40, viewBox: '0 0 80 40', drawing };
}

const PICTURES: Picture[] = [
  plate('plate-light.png', WHITE),
  plate('plate-dark.png', NAVY),
  {
    file: 'town.png',
    width: 20,
    viewBox: square(10),
    drawing: `<circle r="8.5" fill="#55657D" stroke="${WHITE}" stroke-width="3"/>`,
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
  {
    file: 'pin.png',
    width: 54,
    height: 72,
    viewBox: '0 0 54 72',
    drawing: `<path d="M27 70 C21 59 2.5 45 2.5 26.5 a24.5 24.5 0 0 1 49 0 C51.5 45 33 59 27 70 Z"
        fill="${BLUE}" stroke="${WHITE}" stroke-width="4" stroke-linejoin="round"/>
      <circle cx="27" cy="26.5" r="8.5" fill="${WHITE}"/>`,
  },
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
