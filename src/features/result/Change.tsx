import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';

interface ChangeProps {
  /** The change, already rounded to its displayed precision. */
  change: number;
  formatAmount: (magnitude: number) => string;
  isLowerBetter?: boolean;
  /** Words the change as faster or slower instead of drawing an arrow. */
  isSpeed?: boolean;
  maxFontSizeMultiplier?: number;
}

/** A change against earlier sessions. A worse result is neutral, never red. */
export function Change({
  change,
  formatAmount,
  isLowerBetter,
  isSpeed,
  ...textProps
}: ChangeProps) {
  const { t } = useTranslation();
  const amount = formatAmount(Math.abs(change));
  const isIncrease = change > 0;
  const isBetter = change !== 0 && isIncrease !== Boolean(isLowerBetter);

  function describeChange(): { text: string; label?: string } {
    if (change === 0) return { text: t('result.noChange') };
    if (isSpeed) return { text: t(isIncrease ? 'result.slower' : 'result.faster', { amount }) };
    const label = t(isIncrease ? 'result.higher' : 'result.lower', { amount });
    return { text: `${isIncrease ? '↑' : '↓'} ${amount}`, label };
  }

  const { text, label } = describeChange();
  return (
    <AppText
      {...textProps}
      variant="captionStrong"
      tone={isBetter ? 'positive' : 'neutral'}
      aria-label={label}
    >
      {text}
    </AppText>
  );
}
