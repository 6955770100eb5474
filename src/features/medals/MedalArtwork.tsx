import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { DrillGlyph, GLYPH_SIZE } from '@/components/artwork/DrillGlyph';
import { Rosette, ROSETTE_SIZE } from '@/components/artwork/Rosette';
import { usePalette } from '@/components/theme';
import { getLockedMedalColors, MEDAL_COLORS } from '@/components/theme/medalPalette';
import { getDrill } from '@/content/drills';
import type { CatalogMedal } from '@/content/medals';
import { formatCount } from '@/i18n/format';

const GLYPH_SCALE = 1.2;
const GLYPH_OFFSET = (ROSETTE_SIZE - GLYPH_SIZE * GLYPH_SCALE) / 2;

interface InscriptionProps {
  figure: string;
  unit: string;
  color: string;
  size: number;
}

/** Part of the artwork, so it scales with `size` and not with the system's text size. */
function Inscription({ figure, unit, color, size }: InscriptionProps) {
  const figureSize = size * (figure.length > 3 ? 0.19 : 0.27);
  const unitSize = size * 0.105;
  return (
    <View style={[styles.inscription, { width: size, height: size }]}>
      <AppText
        variant="title"
        color={color}
        isNumeric
        allowFontScaling={false}
        style={{ fontSize: figureSize, lineHeight: figureSize * 1.2 }}
      >
        {figure}
      </AppText>
      <AppText
        variant="label"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: unitSize, lineHeight: unitSize * 1.3, letterSpacing: unitSize * 0.04 }}
      >
        {unit}
      </AppText>
    </View>
  );
}

interface MedalArtworkProps {
  medal: CatalogMedal;
  isEarned: boolean;
  size: number;
}

/** A rosette with the glyph of the medal's drill, or else with its threshold. */
export function MedalArtwork({ medal, isEarned, size }: MedalArtworkProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const colorName = medal.drillId === null ? medal.ruleType : getDrill(medal.drillId).pillar;
  const colors = isEarned ? MEDAL_COLORS[colorName] : getLockedMedalColors(palette);
  return (
    <View aria-hidden>
      <Rosette colors={colors} width={size}>
        {medal.drillId !== null && (
          <G transform={`translate(${GLYPH_OFFSET} ${GLYPH_OFFSET}) scale(${GLYPH_SCALE})`}>
            <DrillGlyph drillId={medal.drillId} color={colors.emblem} />
          </G>
        )}
      </Rosette>
      {medal.drillId === null && (
        <Inscription
          figure={formatCount(medal.threshold)}
          unit={t(`medals.rules.${medal.ruleType}.unit`, { count: medal.threshold })}
          color={colors.emblem}
          size={size}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inscription: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
