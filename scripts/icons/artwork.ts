/** SVG fragments of the mark, a sun over ripples on a lake, on a square canvas. */

export const CANVAS_SIZE = 1024;
export const CENTER = CANVAS_SIZE / 2;

const HORIZON_Y = 584;
const SUN = { centerY: 480, radius: 212 };
const RIPPLES = [
  { centerY: 652, width: 520, color: '#FFE9C0' },
  { centerY: 728, width: 376, color: '#F9C9B0' },
  { centerY: 804, width: 236, color: '#CDA2CA' },
  { centerY: 880, width: 104, color: '#8E82D2' },
];
const RIPPLE_HEIGHT = 34;

/** The landscape extends this far beyond the canvas, so that it can be scaled down. */
const BLEED = CANVAS_SIZE / 2;
const BLEED_SIZE = CANVAS_SIZE + 2 * BLEED;

type GradientStop = [y: number, color: string];

function createVerticalGradient(id: string, stops: GradientStop[]): string {
  const stopElements = stops.map(
    ([y, color]) => `<stop offset="${(y + BLEED) / BLEED_SIZE}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse"
    x1="0" y1="${-BLEED}" x2="0" y2="${CANVAS_SIZE + BLEED}">${stopElements.join('')}</linearGradient>`;
}

function createGlowGradient(id: string, color: string, opacity: number): string {
  const stopElements = [0, 0.2, 0.4, 0.6, 0.8, 1].map(
    (offset) => `<stop offset="${offset}" stop-color="${color}"
      stop-opacity="${opacity * (1 - offset ** 2) ** 2}"/>`,
  );
  return `<radialGradient id="${id}">${stopElements.join('')}</radialGradient>`;
}

const DEFINITIONS = [
  createVerticalGradient('sky', [
    [-200, '#3F4CA8'],
    [40, '#4F5BB8'],
    [230, '#7A6EC6'],
    [370, '#B98BC2'],
    [480, '#F0AAAB'],
    [HORIZON_Y, '#FFC094'],
  ]),
  createVerticalGradient('water', [
    [HORIZON_Y, '#3C4FA6'],
    [780, '#2C3D8C'],
    [1100, '#1A2462'],
  ]),
  createVerticalGradient('sun', [
    [SUN.centerY - SUN.radius, '#FFFBEE'],
    [SUN.centerY, '#FFF4D8'],
    [HORIZON_Y, '#FFEBC2'],
  ]),
  createVerticalGradient('farHill', [
    [440, '#8275C2'],
    [HORIZON_Y, '#AD8BBE'],
  ]),
  createVerticalGradient('nearHill', [
    [480, '#5559B0'],
    [HORIZON_Y, '#6666B6'],
  ]),
  createGlowGradient('skyGlow', '#FFC9A0', 0.5),
  createGlowGradient('waterGlow', '#9A86DA', 0.4),
  `<clipPath id="aboveHorizon">
    <rect x="${-BLEED}" y="${-BLEED}" width="${BLEED_SIZE}" height="${BLEED + HORIZON_Y}"/>
  </clipPath>`,
].join('');

/** Returns a hill on each shore. `leftY` and `rightY` are their summits. */
function createHills(fill: string, leftY: number, rightY: number, shoreGap: number): string {
  const createHill = (direction: number, summitY: number) => {
    const getX = (distance: number) => CENTER + direction * distance;
    return `<path fill="${fill}" d="M${getX(shoreGap)} ${HORIZON_Y}
      C${getX(shoreGap + 130)} ${HORIZON_Y - 12} ${getX(shoreGap + 210)} ${summitY} ${getX(shoreGap + 350)} ${summitY}
      S${getX(shoreGap + 640)} ${HORIZON_Y - 50} ${getX(CENTER + BLEED)} ${HORIZON_Y - 50}
      V${HORIZON_Y + 2} H${getX(shoreGap)} Z"/>`;
  };
  return createHill(-1, leftY) + createHill(1, rightY);
}

/** Returns the sky, hills and water, without the sun and ripples. */
export function createLandscape(): string {
  const createHalo = (radius: number, opacity: number) =>
    `<circle cx="${CENTER}" cy="${SUN.centerY}" r="${radius}" fill="#FFDFCB" opacity="${opacity}"/>`;
  return `
    <rect x="${-BLEED}" y="${-BLEED}" width="${BLEED_SIZE}" height="${BLEED_SIZE}" fill="url(#sky)"/>
    <ellipse cx="${CENTER}" cy="${HORIZON_Y - 70}" rx="520" ry="400" fill="url(#skyGlow)"/>
    ${createHalo(SUN.radius + 136, 0.1)}
    ${createHalo(SUN.radius + 66, 0.22)}
    ${createHills('url(#farHill)', 462, 488, 180)}
    ${createHills('url(#nearHill)', 528, 516, 240)}
    <svg x="${-BLEED}" y="${HORIZON_Y}" width="${BLEED_SIZE}" height="${BLEED_SIZE}"
      viewBox="${-BLEED} ${HORIZON_Y} ${BLEED_SIZE} ${BLEED_SIZE}">
      <rect x="${-BLEED}" width="${BLEED_SIZE}" height="${BLEED_SIZE}" fill="url(#water)"/>
      <ellipse cx="${CENTER}" cy="${HORIZON_Y}" rx="440" ry="360" fill="url(#waterGlow)"/>
    </svg>`;
}

function createSun(fill: string): string {
  return `<circle cx="${CENTER}" cy="${SUN.centerY}" r="${SUN.radius}" fill="${fill}"
    clip-path="url(#aboveHorizon)"/>`;
}

function createRipple(centerY: number, width: number, height: number, fill: string): string {
  return `<rect x="${CENTER - width / 2}" y="${centerY - height / 2}" width="${width}"
    height="${height}" rx="${height / 2}" fill="${fill}"/>`;
}

/** Returns the sun and ripples in colour, for use over the landscape. */
export function createMark(): string {
  const ripples = RIPPLES.map(({ centerY, width, color }) =>
    createRipple(centerY, width, RIPPLE_HEIGHT, color),
  );
  return createSun('url(#sun)') + ripples.join('');
}

/** Returns the mark in opaque white, centred, with three ripples that stay distinct at 24 px. */
export function createSilhouette(): string {
  const ripples = [600, 380, 160].map((width, index) =>
    createRipple(HORIZON_Y + 66 + 94 * index, width, 52, '#FFFFFF'),
  );
  return `<g transform="translate(0 -54)">${createSun('#FFFFFF')}${ripples.join('')}</g>`;
}

export function createDocument(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    <defs>${DEFINITIONS}</defs>${content}</svg>`;
}
