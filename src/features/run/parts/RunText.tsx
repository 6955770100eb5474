import { AppText, type AppTextProps } from '@/components/AppText';

/** Text around a stimulus. A drill view cannot scroll, so the text scales only a little. */
export function RunText(props: AppTextProps) {
  return <AppText isCentered maxFontSizeMultiplier={1.3} {...props} />;
}

/** Text that is itself a stimulus: it has a fixed `size`, whatever the system's text size. */
export function StimulusText({ size, style, ...textProps }: AppTextProps & { size: number }) {
  return (
    <AppText
      variant="display"
      isCentered
      allowFontScaling={false}
      {...textProps}
      style={[{ fontSize: size, lineHeight: Math.round(size * 1.3) }, style]}
    />
  );
}
