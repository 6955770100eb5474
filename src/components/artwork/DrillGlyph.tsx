import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrillId } from '@/domain/drill';

/** The side of the square that a glyph is drawn in. */
export const GLYPH_SIZE = 48;

const FAINT = 0.32;
const LINE = {
  fill: 'none',
  strokeWidth: 2.6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const THIN_LINE = { ...LINE, strokeWidth: 1.7 } as const;
const N_BACK_CELLS = [
  [9, 9],
  [19.75, 9],
  [9, 19.75],
  [30.5, 19.75],
  [9, 30.5],
  [19.75, 30.5],
  [30.5, 30.5],
] as const;

function Block({ x, y, size, opacity }: { x: number; y: number; size: number; opacity?: number }) {
  return <Rect x={x} y={y} width={size} height={size} rx={size * 0.28} opacity={opacity} />;
}

/** Shapes take the group's fill; `stroke` is the same colour, for lines. */
const GLYPHS: Record<DrillId, (stroke: string) => ReactElement> = {
  'focus-lock': (stroke) => (
    <>
      <Circle cx={29} cy={19} r={4.5} />
      <Circle cx={29} cy={19} r={9} {...THIN_LINE} stroke={stroke} />
      <G opacity={FAINT}>
        <Circle cx={12} cy={14} r={3.6} />
        <Circle cx={15} cy={34} r={4.2} />
        <Circle cx={35} cy={36} r={3.6} />
      </G>
    </>
  ),
  'number-grid': (stroke) => (
    <>
      <G opacity={0.2}>
        <Block x={8} y={8} size={15} />
        <Block x={8} y={25} size={15} />
        <Block x={25} y={25} size={15} />
      </G>
      <Rect x={25.8} y={8.8} width={13.4} height={13.4} rx={3.6} {...THIN_LINE} stroke={stroke} />
      <Path
        d="M31 13.4l2-1.4v7M13.3 12h4.2l-2.3 2.7a2.2 2.2 0 1 1-2 3.4M13.3 30.8a2.2 2.2 0 1 1 3.8 1.8l-3.7 3.4h4.4M33.6 36v-7l-3.8 5h5.2"
        {...THIN_LINE}
        stroke={stroke}
      />
    </>
  ),
  'letter-cancellation': (stroke) => (
    <>
      <Path
        d="M8 34V22m0 3.5a3 3 0 1 1 0 .1M35 18v12m0-3a3 3 0 1 1 0 .1"
        {...THIN_LINE}
        stroke={stroke}
        opacity={0.45}
      />
      <Path d="M28 18v14m0-4a4 4 0 1 0 0 .1" {...LINE} stroke={stroke} />
      <Path d="M16 38l16-17" {...THIN_LINE} stroke={stroke} />
      <Circle cx={21.5} cy={13} r={1.7} />
      <Circle cx={26.5} cy={13} r={1.7} />
    </>
  ),
  vigilance: (stroke) => (
    <>
      <Circle cx={24} cy={24} r={5.5} />
      <Circle cx={24} cy={24} r={10.5} {...THIN_LINE} stroke={stroke} opacity={0.65} />
      <Circle cx={24} cy={24} r={15.5} {...THIN_LINE} stroke={stroke} opacity={FAINT} />
    </>
  ),
  'go-no-go': () => (
    <>
      <Circle cx={16} cy={24} r={8.5} />
      <Block x={27} y={17} size={14} opacity={FAINT} />
    </>
  ),
  stroop: (stroke) => (
    <>
      <Path
        d="M9.5 28V15h3.5a3.4 3.4 0 0 1 0 6.8H9.5m3.5 0l3.6 6.2M27 15h-6v13h6m-6-6.6h5M31.5 15v13h1.7a6.5 6.5 0 0 0 0-13Z"
        {...LINE}
        strokeWidth={2.3}
        stroke={stroke}
      />
      <Rect x={9} y={32.5} width={30} height={3.4} rx={1.7} opacity={FAINT} />
    </>
  ),
  flanker: (stroke) => (
    <>
      <Path d="M13 19l-5 5 5 5M40 19l-5 5 5 5" {...LINE} stroke={stroke} opacity={FAINT} />
      <Path d="M21 17l7 7-7 7" {...LINE} strokeWidth={3.4} stroke={stroke} />
    </>
  ),
  'dimensional-shifting': (stroke) => (
    <>
      <Circle cx={16} cy={16} r={6.5} />
      <Path d="M32 25l8 14H24Z" opacity={FAINT} />
      <Path d="M28 12h8v7M19 37h-8v-7" {...LINE} strokeWidth={2.2} stroke={stroke} />
    </>
  ),
  'dual-n-back': () => (
    <>
      {N_BACK_CELLS.map(([x, y]) => (
        <Block key={`${x},${y}`} x={x} y={y} size={8.5} opacity={0.26} />
      ))}
      <Block x={30.5} y={9} size={8.5} />
    </>
  ),
  'spatial-span': (stroke) => (
    <>
      <Path d="M14 15l20 3-12 16" {...THIN_LINE} stroke={stroke} opacity={0.5} />
      <Block x={9} y={10} size={10} />
      <Block x={29} y={13} size={10} />
      <Block x={17} y={29} size={10} />
    </>
  ),
  'reverse-spatial-span': (stroke) => (
    <>
      <Block x={8} y={27} size={9.5} opacity={FAINT} />
      <Block x={19.5} y={30} size={9.5} opacity={0.6} />
      <Block x={31} y={26} size={9.5} />
      <Path
        d="M36 21c-3-10-18-11-23-1m-1.5-6l1.5 6 6-1.5"
        {...LINE}
        strokeWidth={2.2}
        stroke={stroke}
      />
    </>
  ),
  'paired-associates': () => (
    <>
      <G opacity={0.22}>
        <Block x={8} y={8} size={15} />
        <Block x={25} y={8} size={15} />
        <Block x={8} y={25} size={15} />
        <Block x={25} y={25} size={15} />
      </G>
      <Path d="M15.5 10.5l5 5-5 5-5-5ZM32.5 28l4.8 8.4h-9.6Z" />
    </>
  ),
  rhythm: (stroke) => (
    <>
      <Path
        d="M8 35c2-24 11-24 14 0c2-11 5-16 9-18"
        {...LINE}
        strokeWidth={2}
        stroke={stroke}
        opacity={0.45}
      />
      <Circle cx={35} cy={16} r={5} />
    </>
  ),
  'time-perception': (stroke) => (
    <>
      <Path
        d="M15 10h18M15 38h18M17 10c0 9 7 10 7 14s-7 5-7 14M31 10c0 9-7 10-7 14s7 5 7 14"
        {...LINE}
        strokeWidth={2.2}
        stroke={stroke}
      />
      <Path d="M19 16h10l-5 6ZM19 37l5-6 5 6Z" opacity={0.5} />
    </>
  ),
  breathing: () => (
    <>
      <Circle cx={24} cy={24} r={17} opacity={0.16} />
      <Circle cx={24} cy={24} r={12} opacity={FAINT} />
      <Circle cx={24} cy={24} r={6.5} />
    </>
  ),
};

/** A miniature of the drill's task, as an SVG group for a tile or a medal. */
export function DrillGlyph({ drillId, color }: { drillId: DrillId; color: string }) {
  return <G fill={color}>{GLYPHS[drillId](color)}</G>;
}
