import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/components/theme';
import { useServices } from '@/state/AppProvider';

/** A touch this far outside a target still hits it, unless another target is nearer. */
const HIT_SLOP = SPACING.sm;

type ResponseHandler = (response: string, timestampMs: number) => void;

interface Target {
  value: string;
  view: View;
  setIsPressed: (isPressed: boolean) => void;
}

const SurfaceContext = createContext<{ targets: Set<Target>; onResponse: ResponseHandler } | null>(
  null,
);

function findTarget(targets: Iterable<Target>, { pageX, pageY }: NativeTouchEvent): Target | null {
  let nearestTarget: Target | null = null;
  let nearestDistance: number = HIT_SLOP;
  for (const target of targets) {
    const { left, right, top, bottom } = target.view.getBoundingClientRect();
    // Negative inside the rectangle, so that the deeper of two overlapping hits is the nearer.
    const distance = Math.max(left - pageX, pageX - right, top - pageY, pageY - bottom);
    if (distance <= nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}

/**
 * The one responder of a run. It hit-tests each new finger against the mounted `TouchTarget`s and
 * reports the touch-down timestamp. `Pressable` cannot do this: it fires on release, takes one
 * finger at a time, and Android sends a second finger to the first finger's view.
 */
export function TouchSurface({
  onResponse,
  children,
}: {
  onResponse: ResponseHandler;
  children: ReactNode;
}) {
  const [targets] = useState(() => new Set<Target>());
  const [activeTouches] = useState(
    () => new Map<string, { timestamp: number; target: Target | null }>(),
  );
  const context = useMemo(() => ({ targets, onResponse }), [targets, onResponse]);

  function handleTouchStart({ nativeEvent }: GestureResponderEvent) {
    for (const touch of nativeEvent.changedTouches) {
      const { identifier, timestamp } = touch;
      // iOS repeats an event for each view that its simultaneous touches landed on.
      if (activeTouches.get(identifier)?.timestamp === timestamp) continue;
      const target = findTarget(targets, touch);
      activeTouches.set(identifier, { timestamp, target });
      if (!target) continue;
      target.setIsPressed(true);
      onResponse(target.value, timestamp);
    }
  }

  function handleTouchEnd({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier } of nativeEvent.changedTouches) {
      activeTouches.get(identifier)?.target?.setIsPressed(false);
      activeTouches.delete(identifier);
    }
  }

  return (
    <View
      testID="touch-surface"
      style={styles.surface}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={handleTouchStart}
      onResponderEnd={handleTouchEnd}
      onResponderTerminate={handleTouchEnd}
    >
      <SurfaceContext value={context}>{children}</SurfaceContext>
    </View>
  );
}

export interface TouchTargetProps extends ViewProps {
  /** The response that the drill's task receives. */
  value: string;
  label: string;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A region of a drill view that gives a response. It must be inside a `TouchSurface`. */
export function TouchTarget({ value, label, style, pressedStyle, ...viewProps }: TouchTargetProps) {
  const surface = use(SurfaceContext);
  if (!surface) throw new Error(`TouchTarget with value ${value} is outside a TouchSurface`);
  const { targets, onResponse } = surface;
  const { clock } = useServices();
  const viewRef = useRef<View>(null);
  const [isPressed, setIsPressed] = useState(false);

  useLayoutEffect(() => {
    if (!viewRef.current) return;
    const target = { value, view: viewRef.current, setIsPressed };
    targets.add(target);
    return () => void targets.delete(target);
  }, [targets, value]);

  return (
    <View
      ref={viewRef}
      testID={`response-${value}`}
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onResponse(value, clock.getMonotonicMs())}
      {...viewProps}
      style={[style, isPressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, userSelect: 'none' },
});
