import path from 'node:path';

import { CANVAS_SIZE, CENTER, createLandscape, createMark, createSilhouette } from './artwork';

export const ICON_DIRECTORY = path.join(__dirname, '../../assets');

export interface Icon {
  fileName: string;
  sizePx: number;
  /** An opaque icon has no alpha channel, which the App Store requires of `icon.png`. */
  isOpaque: boolean;
  content: string;
}

/** An Android launcher shows the central 72 dp of a 108 dp adaptive layer. */
const ADAPTIVE_SCALE = 72 / 108;
/** Android 12 masks a splash icon with a circle of 2/3 of its width. */
const SPLASH_SCALE = 0.65;

function scaleContent(scale: number, content: string): string {
  return `<g transform="translate(${CENTER} ${CENTER}) scale(${scale})
    translate(${-CENTER} ${-CENTER})">${content}</g>`;
}

function clipContent(cornerRadius: number, content: string): string {
  return `<clipPath id="outline">
      <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}"/>
    </clipPath>
    <g clip-path="url(#outline)">${content}</g>`;
}

const scene = createLandscape() + createMark();

export const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, isOpaque: true, content: scene },
  {
    fileName: 'adaptive-icon-background.png',
    sizePx: 1024,
    isOpaque: true,
    content: scaleContent(ADAPTIVE_SCALE, createLandscape()),
  },
  {
    fileName: 'adaptive-icon-foreground.png',
    sizePx: 1024,
    isOpaque: false,
    content: scaleContent(ADAPTIVE_SCALE, createMark()),
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    isOpaque: false,
    content: scaleContent(ADAPTIVE_SCALE, createSilhouette()),
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    isOpaque: false,
    content: scaleContent(1.5, createSilhouette()),
  },
  {
    fileName: 'splash-icon.png',
    sizePx: 1024,
    isOpaque: false,
    content: scaleContent(SPLASH_SCALE, clipContent(CENTER, scene)),
  },
  { fileName: 'favicon.png', sizePx: 48, isOpaque: false, content: clipContent(228, scene) },
];
