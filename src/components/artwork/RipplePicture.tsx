import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Icon, type IconName } from '../Icon';
import { usePalette, type ToneName } from '../theme';

const RIPPLE_WIDTHS = [96, 64, 34];

interface RipplePictureProps {
  icon: IconName;
  tone?: ToneName;
}

/** The picture of an empty or error state: an icon in the sun's place, over its ripples. */
export function RipplePicture({ icon, tone = 'brand' }: RipplePictureProps) {
  const { color, tint } = usePalette().tones[tone];
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={120} height={124} style={StyleSheet.absoluteFill}>
        <Circle cx={60} cy={46} r={46} fill={tint} opacity={0.55} />
        <Circle cx={60} cy={46} r={34} fill={tint} />
        {RIPPLE_WIDTHS.map((width, index) => (
          <Rect
            key={width}
            x={60 - width / 2}
            y={99 + index * 10}
            width={width}
            height={4}
            rx={2}
            fill={color}
            opacity={0.45 - index * 0.13}
          />
        ))}
      </Svg>
      <Icon name={icon} tone={tone} size={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: 120,
    height: 124,
    paddingBottom: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
