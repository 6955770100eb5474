import Svg, { G, Path } from 'react-native-svg';

import { createRange } from '@/domain/arrays';
import type { PatternId } from '@/domain/drills/memory/pairedAssociates';

/** SVG path data on a 48-unit square centred on the origin. */
interface Artwork {
  solid?: string;
  /** Filled at a lower opacity. */
  faint?: string;
  line?: string;
  /** The order of rotational symmetry: the paths repeat this often around the origin. */
  rotationCount?: number;
}

function createDisc(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

const ARTWORKS: Record<PatternId, Artwork> = {
  arches: {
    line: 'M-18 18V0a18 18 0 0 1 36 0V18M-10 18V0a10 10 0 0 1 20 0V18',
    faint: 'M-4 20V1a4 4 0 0 1 8 0V20Z',
  },
  bowls: {
    solid: 'M-19 6h38a19 15 0 0 1-38 0ZM-8-20h16a8 8 0 0 1-16 0Z',
    faint: 'M-14-9h28a14 12 0 0 1-28 0Z',
  },
  bowtie: { solid: 'M0 0L21-14V14Z', faint: createDisc(0, -14, 5), rotationCount: 2 },
  brackets: { line: 'M-18-8V-18H-8', faint: 'M0 0V-10L10 0Z', rotationCount: 4 },
  burst: { solid: 'M0-23L4-10H-4Z', rotationCount: 8 },
  checker: {
    solid: 'M0-22l10 10L0-2l-10-10ZM0 2l10 10L0 22l-10-10Z',
    faint: 'M-12-10L-2 0l-10 10L-22 0ZM12-10L22 0L12 10L2 0Z',
  },
  chevrons: {
    solid: 'M-17-21L0-11L17-21v8L0-3L-17-13ZM-17 3L0 13L17 3v8L0 21L-17 11Z',
    faint: 'M-17-9L0 1L17-9v8L0 9L-17-1Z',
  },
  columns: { line: 'M-18-4V4M-9-13V13M0-20V20M9-8V8M18-15V15' },
  comb: {
    solid: 'M-20-18h40v9h-40Z',
    line: 'M-15-10V10M0-10V0M15-10V10',
    faint: createDisc(-15, 17, 4.5) + createDisc(0, 8, 4.5) + createDisc(15, 17, 4.5),
  },
  eclipse: { solid: 'M9-18A20 20 0 1 0 9 18A19 19 0 0 1 9-18Z', faint: createDisc(12, 0, 8) },
  fan: {
    solid: 'M-19 19V5A14 14 0 0 1-5 19ZM-19-19A38 38 0 0 1 19 19H11A30 30 0 0 0-19-11Z',
    faint: 'M-19-7A26 26 0 0 1 7 19H-1A18 18 0 0 0-19 1Z',
  },
  halves: { solid: 'M-2-22a16 16 0 0 0 0 32Z', faint: 'M2-10a16 16 0 0 1 0 32Z' },
  lens: { line: 'M-21 0Q0-24 21 0Q0 24-21 0Z', solid: createDisc(0, 0, 5) },
  links: {
    line: createDisc(-7, -7, 12) + createDisc(7, 7, 12),
    faint: 'M4.8-4.8A12 12 0 0 1-4.8 4.8A12 12 0 0 1 4.8-4.8Z',
  },
  meander: { line: 'M-18 18V-18H18V18H-9V-9H9V9H0V0' },
  molecule: { solid: createDisc(0, -15, 7), line: 'M0 0V-10', rotationCount: 3 },
  orbit: {
    solid: createDisc(0, 0, 6),
    faint: createDisc(0, 0, 13),
    line: 'M-19 11A22 8-30 0 1 19-11A22 8-30 0 1-19 11Z',
  },
  pinwheel: { solid: 'M0-4V-22A9 9 0 0 1 0-4Z', rotationCount: 5 },
  prism: {
    solid: 'M0-20L11-1H-11ZM-11-1L0 18H-22ZM11-1L22 18H0Z',
    faint: createDisc(0, 5.3, 4),
  },
  sprig: {
    line: 'M0 21V-10',
    solid: 'M0 14Q-17 15-18 0Q-3-1 0 14ZM0 14Q17 15 18 0Q3-1 0 14ZM0-8Q-9-15 0-23Q9-15 0-8Z',
    faint: 'M-2 1Q-15 0-15-13Q-3-11-2 1ZM2 1Q15 0 15-13Q3-11 2 1Z',
  },
  steps: { solid: 'M-19 19V7H-7V-6H6V-19H19V19Z', faint: createDisc(-12, -12, 7) },
  triskelion: { line: 'M0 0C-11-5-9-20 2-20C10-20 11-10 4-10', rotationCount: 3 },
  waves: { line: 'M-20-12q10-10 20 0t20 0M-20 0q10-10 20 0t20 0M-20 12q10-10 20 0t20 0' },
  zigzag: {
    line: 'M-20 9L-10-9L0 9L10-9L20 9',
    faint: createDisc(-10, 15, 4.5) + createDisc(0, -15, 4.5) + createDisc(10, 15, 4.5),
  },
};

interface PatternProps {
  patternId: PatternId;
  size: number;
  color: string;
}

/** An abstract pattern in one colour, so that only its shape identifies it. */
export function Pattern({ patternId, size, color }: PatternProps) {
  const { solid, faint, line, rotationCount = 1 } = ARTWORKS[patternId];
  return (
    <Svg width={size} height={size} viewBox="-24 -24 48 48">
      {createRange(rotationCount).map((index) => (
        <G key={index} fill={color} transform={`rotate(${(index * 360) / rotationCount})`}>
          {faint && <Path d={faint} opacity={0.45} />}
          {solid && <Path d={solid} />}
          {line && (
            <Path
              d={line}
              fill="none"
              stroke={color}
              strokeWidth={3.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </G>
      ))}
    </Svg>
  );
}
