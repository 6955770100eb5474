import { Icon, type IconName } from './Icon';
import { createStylesHook, RADIUS, type ToneName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  tone?: ToneName;
}

export function IconButton({ icon, label, tone, style, ...touchableProps }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
