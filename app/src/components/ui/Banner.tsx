import {BAR_TEXT_SCALE, radius, space, themedStyles, TOUCH_TARGET, useColors} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text, type Tone} from './Text';
import {Touchable} from './Touchable';

const KINDS = {
  info: {fill: 'action', icon: 'info'},
  success: {fill: 'successFill', icon: 'check-circle'},
  warning: {fill: 'warningFill', icon: 'warning'},
  danger: {fill: 'dangerFill', icon: 'error'},
} as const;

interface BannerProps {
  kind: keyof typeof KINDS;
  text: string;
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  /** Square corners, to run from edge to edge. */
  flush?: boolean;
  maxLines?: number;
}

export function Banner({kind, text, icon = KINDS[kind].icon, action, flush, maxLines}: BannerProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[KINDS[kind].fill];
  const maxScale = flush ? BAR_TEXT_SCALE : undefined;
  return (
    <Row role="alert" style={[styles.banner, !flush && styles.rounded, {backgroundColor}]}>
      <Icon name={icon} size={18} tone="onFill" />
      <Text
        grow
        size="small"
        weight="medium"
        tone="onFill"
        numberOfLines={maxLines}
        maxFontSizeMultiplier={maxScale}
        style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text size="small" weight="bold" tone="onFill" maxFontSizeMultiplier={maxScale} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** One line of coloured text with its icon, such as "12 short". */
export function Remark({
  text,
  icon,
  tone,
  numberOfLines,
}: {
  text: string;
  icon: IconName;
  tone: Tone;
  numberOfLines?: number;
}) {
  const styles = useStyles();
  return (
    <Row gap="xs" wrap={false} style={styles.remark}>
      <Icon name={icon} size={16} tone={tone} />
      <Text size="small" weight="medium" tone={tone} numberOfLines={numberOfLines} style={styles.remarkText}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(() => ({
  banner: {paddingHorizontal: space.lg},
  rounded: {borderRadius: radius.control},
  text: {paddingVertical: 10},
  action: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', alignItems: 'flex-end'},
  actionLabel: {textDecorationLine: 'underline'},
  remark: {maxWidth: '100%'},
  remarkText: {flexShrink: 1},
}));
