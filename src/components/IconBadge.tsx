import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RADIUS, usePalette, type ToneName } from './theme';

interface IconBadgeProps {
  name: IconName;
  tone?: ToneName;
  size?: number;
}

/** An icon on a rounded square of its tone's tint. */
export function IconBadge({ name, tone = 'brand', size = 44 }: IconBadgeProps) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
