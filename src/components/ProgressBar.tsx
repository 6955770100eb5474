import { StyleSheet, View } from 'react-native';

import { RADIUS, usePalette, type ToneName } from './theme';

/** A decorative bar: the text beside it states the value. */
export function ProgressBar({ fraction, tone = 'brand' }: { fraction: number; tone?: ToneName }) {
  const palette = usePalette();
  const fillStyle = {
    width: `${fraction * 100}%`,
    backgroundColor: palette.tones[tone].color,
  } as const;
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.inset }]}>
      <View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 4, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.full },
});
