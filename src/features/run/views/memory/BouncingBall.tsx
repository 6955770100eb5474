import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import { RUN_COLORS } from '@/components/theme';
import {
  computeRoundEndMs,
  COUNT_IN_BEAT_COUNT,
  type RhythmState,
} from '@/domain/drills/memory/rhythm';

import { useActiveTime } from '../../parts/useActiveTime';

/** The ball is at the top of its arc half a beat before the first count-in beat. */
const RELEASE_BEAT = 0.5 - COUNT_IN_BEAT_COUNT;
const RIPPLE_ASPECT = 0.22;
const RIPPLE_RADII = [48, 33, 18];

export function Ball({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={RUN_COLORS.memory} />
      <Circle cx={42} cy={40} r={32} fill={RUN_COLORS.text} opacity={0.18} />
      <Circle cx={35} cy={31} r={13} fill={RUN_COLORS.text} opacity={0.5} />
    </Svg>
  );
}

/** The surface on which the ball lands, at the centre of the rings. */
export function Ripples({ width }: { width: number }) {
  return (
    <Svg width={width} height={width * RIPPLE_ASPECT} viewBox="-50 -11 100 22">
      {RIPPLE_RADII.map((radius) => (
        <Ellipse
          key={radius}
          rx={radius}
          ry={radius * RIPPLE_ASPECT}
          fill={RUN_COLORS.memory}
          opacity={0.13}
        />
      ))}
    </Svg>
  );
}

interface BouncingBallProps {
  state: RhythmState;
  width: number;
  height: number;
  getActiveMs: () => number;
}

/** Lands on every paced beat, then rises once more and fades. It moves on the UI thread. */
export function BouncingBall({ state, width, height, getActiveMs }: BouncingBallProps) {
  const { originMs, periodMs, lastPacedBeatNumber } = state;
  const ballSize = width * 0.22;
  const floorOffset = (width * RIPPLE_ASPECT) / 2;
  const bounceHeight = height - floorOffset - ballSize;

  const activeMs = useActiveTime(getActiveMs, computeRoundEndMs(state));
  const beat = useDerivedValue(() =>
    clamp((activeMs.get() - originMs) / periodMs, RELEASE_BEAT, lastPacedBeatNumber + 0.5),
  );

  const ballStyle = useAnimatedStyle(() => {
    const fraction = beat.get() - Math.floor(beat.get());
    return {
      opacity: 1 - 2 * Math.max(0, beat.get() - lastPacedBeatNumber),
      transform: [{ translateY: -bounceHeight * 4 * fraction * (1 - fraction) }],
    };
  });

  const splashStyle = useAnimatedStyle(() => {
    const fraction = beat.get() - Math.floor(beat.get());
    return {
      opacity: Math.max(0, 1 - 2 * fraction),
      transform: [{ scale: 0.4 + 1.2 * fraction }],
    };
  });

  return (
    <View aria-hidden style={[styles.stage, { width, height }]}>
      <Ripples width={width} />
      <Animated.View style={[styles.layer, styles.splash, splashStyle]}>
        <Ripples width={width} />
      </Animated.View>
      <Animated.View
        testID="rhythm-ball"
        style={[styles.layer, { bottom: floorOffset }, ballStyle]}
      >
        <Ball size={ballSize} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'flex-end' },
  layer: { position: 'absolute' },
  splash: { bottom: 0 },
});
