import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RADIUS, RUN_COLORS } from '@/components/theme';

interface OutcomeBadgeProps {
  outcome: 'correct' | 'incorrect';
  size: number;
}

/** A tick or a cross on the top right corner of its parent. */
export function OutcomeBadge({ outcome, size }: OutcomeBadgeProps) {
  const frame = { top: -size / 3, right: -size / 3, width: size, height: size };
  return (
    <View
      testID={`badge-${outcome}`}
      style={[styles.badge, frame, { backgroundColor: RUN_COLORS[outcome] }]}
    >
      <Icon
        name={outcome === 'correct' ? 'checkmark' : 'close'}
        size={size * 0.75}
        color={RUN_COLORS.inverseText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
