import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 700;

interface RingProps {
  /** The filled share; values above 1 show as full. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
  label: string;
  testID?: string;
  children: ReactNode;
}

/** A ring that fills from the top. Reanimated skips the animation under Reduce Motion. */
export function Ring({ size, strokeWidth, color, trackColor, label, ...props }: RingProps) {
  const fraction = Math.min(props.fraction, 1);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const shownFraction = useSharedValue(0);

  useEffect(() => {
    shownFraction.set(
      withTiming(fraction, { duration: FILL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [fraction, shownFraction]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      testID={props.testID}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arcs}>
        <Circle {...circle} stroke={trackColor} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
