import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Article } from '@/content/articles';

import { MAX_CONTENT_WIDTH, RADIUS } from '../theme';
import { ARTICLE_COLORS, MOTIF_COLORS } from '../theme/articlePalette';
import { ARTICLE_MOTIFS, MOTIF_SIZE } from './motifs';

const THUMBNAIL_SIZE = 72;
const THUMBNAIL_MOTIF_SIZE = 56;

// The header is drawn at the widest content width, and a narrower frame crops its sides.
const HEADER_WIDTH = MAX_CONTENT_WIDTH;
const HEADER_HEIGHT = 188;
const HORIZON_Y = 154;
const CENTER_X = HEADER_WIDTH / 2;
const CENTER_Y = 80;
const MOTIF_SCALE = 1.15;
const MOTIF_RADIUS = (MOTIF_SIZE * MOTIF_SCALE) / 2;
const HALO_RADII = [70, 98, 130];
const RIPPLE_WIDTHS = [72, 46, 22];
const FAR_HILLS_PATH =
  'M0 120C50 100 90 128 128 116C170 104 200 140 250 154H0Z' +
  'M318 154C360 144 390 104 440 110C490 116 520 124 560 106V154Z';
const NEAR_HILLS_PATH = 'M0 138C60 120 130 132 196 154H0ZM372 154C430 128 500 130 560 136V154Z';

export function ArticleThumbnail({ article }: { article: Article }) {
  return (
    <LinearGradient
      aria-hidden
      colors={ARTICLE_COLORS[article.pillar].sky}
      style={styles.thumbnail}
    >
      <Svg
        width={THUMBNAIL_MOTIF_SIZE}
        height={THUMBNAIL_MOTIF_SIZE}
        viewBox={`0 0 ${MOTIF_SIZE} ${MOTIF_SIZE}`}
      >
        {ARTICLE_MOTIFS[article.id]}
      </Svg>
    </LinearGradient>
  );
}

/** The article's motif above the lake, in the colours of its pillar. */
export function ArticleHeaderPicture({ article }: { article: Article }) {
  const { sky, water } = ARTICLE_COLORS[article.pillar];
  return (
    <LinearGradient aria-hidden colors={sky} style={styles.header}>
      <Svg width={HEADER_WIDTH} height={HEADER_HEIGHT}>
        <G fill={MOTIF_COLORS.base} fillOpacity={0.05}>
          {HALO_RADII.map((radius) => (
            <Circle key={radius} cx={CENTER_X} cy={CENTER_Y} r={radius} />
          ))}
        </G>
        <G fill={water}>
          <Path d={FAR_HILLS_PATH} fillOpacity={0.35} />
          <Path d={NEAR_HILLS_PATH} fillOpacity={0.55} />
          <Rect y={HORIZON_Y} width={HEADER_WIDTH} height={HEADER_HEIGHT - HORIZON_Y} />
        </G>
        {RIPPLE_WIDTHS.map((width, index) => (
          <Rect
            key={width}
            x={CENTER_X - width / 2}
            y={HORIZON_Y + 7 + index * 8}
            width={width}
            height={2}
            rx={1}
            fill={MOTIF_COLORS.accent}
            fillOpacity={0.6 - index * 0.16}
          />
        ))}
        <G
          transform={`translate(${CENTER_X - MOTIF_RADIUS} ${CENTER_Y - MOTIF_RADIUS}) scale(${MOTIF_SCALE})`}
        >
          {ARTICLE_MOTIFS[article.id]}
        </G>
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { borderRadius: RADIUS.hero, overflow: 'hidden', alignItems: 'center' },
});
