import {ActivityIndicator} from 'react-native';
import {LARGE_TEXT, radius, space, themedStyles, TOUCH_TARGET, useColors} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text, type Tone} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const TONES = {
  primary: 'onFill',
  outline: 'actionText',
  plain: 'actionText',
  danger: 'onFill',
  dangerOutline: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof TONES;
  /** For the one next action of a screen. */
  large?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  large,
  grow,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], large && styles.large, grow && styles.grow, style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text size={large ? 'body' : 'small'} weight="medium" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
}

export function IconButton({icon, label, onPress, tone, style, children, ...rest}: IconButtonProps) {
  return (
    <Touchable {...rest} aria-label={label} onPress={() => onPress()} style={[useStyles().iconButton, style]}>
      <Icon name={icon} tone={tone} />
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: {flexShrink: 1},
  large: {minHeight: 56},
  grow: {flex: 1, minWidth: LARGE_TEXT ? '40%' : undefined, paddingHorizontal: space.sm},
  primary: {backgroundColor: colors.action},
  outline: {borderWidth: 1.5, borderColor: colors.actionText},
  plain: {paddingHorizontal: space.sm},
  danger: {backgroundColor: colors.dangerFill},
  dangerOutline: {borderWidth: 1.5, borderColor: colors.danger},
  iconButton: {width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
}));
