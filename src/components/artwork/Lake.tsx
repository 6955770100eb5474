import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { TimeSlot } from '@/domain/timeSlot';

import { LAKE_PALETTES, RADIUS, SPACING } from '../theme';

const SKY_WIDTH = 560;
const SKY_HEIGHT = 156;
const CENTER_X = SKY_WIDTH / 2;
const SUN_RADIUS = 17;
const SUN_ELEVATIONS: Record<TimeSlot, number> = { morning: 13, midday: 34, dusk: 4, night: 24 };
const RIPPLE_WIDTHS = [44, 32, 20, 10];
const STARS = [
  [128, 96],
  [176, 14],
  [232, 100],
  [252, 12],
  [300, 26],
  [312, 84],
  [338, 10],
  [446, 16],
  [60, 40],
  [510, 70],
] as const;
const HILLS_PATH =
  'M0 136C40 122 80 140 110 130C150 116 186 130 226 146C246 153 262 156 276 156H0Z' +
  'M284 156C318 152 350 130 400 131C450 132 490 142 560 124V156Z';

function Sky({ slot }: { slot: TimeSlot }) {
  const { hills, sun } = LAKE_PALETTES[slot];
  const sunY = SKY_HEIGHT - SUN_ELEVATIONS[slot];
  return (
    <Svg width={SKY_WIDTH} height={SKY_HEIGHT}>
      {slot === 'night' && (
        <G fill={sun} opacity={0.7}>
          {STARS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={1.1} />
          ))}
        </G>
      )}
      <Circle cx={CENTER_X} cy={sunY} r={SUN_RADIUS + 13} fill={sun} opacity={0.2} />
      {slot === 'night' ? (
        <Path
          d={`M${CENTER_X + 3} ${sunY - 16}a16.3 16.3 0 1 0 13 19.5a13.5 13.5 0 0 1-13-19.5Z`}
          fill={sun}
        />
      ) : (
        <Circle cx={CENTER_X} cy={sunY} r={SUN_RADIUS} fill={sun} />
      )}
      <Path d={HILLS_PATH} fill={hills} opacity={0.8} />
    </Svg>
  );
}

function Ripples({ color }: { color: string }) {
  return (
    <Svg width={48} height={34}>
      {RIPPLE_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={24 - width / 2}
          y={6 + index * 7}
          width={width}
          height={2}
          rx={1}
          fill={color}
          opacity={0.6 - index * 0.12}
        />
      ))}
    </Svg>
  );
}

interface LakeProps {
  slot: TimeSlot;
  skyContent?: ReactNode;
  waterContent?: ReactNode;
}

/** The lake at the time of `slot`. The sky and the water each grow with their content. */
export function Lake({ slot, skyContent, waterContent }: LakeProps) {
  const { sky, water, sun } = LAKE_PALETTES[slot];
  return (
    <View testID={`lake-${slot}`} style={styles.frame}>
      <LinearGradient colors={sky} locations={[0, 0.6, 1]} style={styles.sky}>
        <View aria-hidden style={[styles.artwork, styles.atHorizon]}>
          <Sky slot={slot} />
        </View>
        {skyContent}
      </LinearGradient>
      <View style={[styles.water, { backgroundColor: water }]}>
        <View aria-hidden style={styles.artwork}>
          <Ripples color={sun} />
        </View>
        {waterContent}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.hero, overflow: 'hidden' },
  sky: { minHeight: SKY_HEIGHT, padding: SPACING.lg + SPACING.xs },
  water: {
    minHeight: 56,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
  },
  artwork: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, alignItems: 'center' },
  atHorizon: { justifyContent: 'flex-end' },
});
