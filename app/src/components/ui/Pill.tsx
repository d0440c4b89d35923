import {PlainView} from '../../platform/plainViews';
import {radius, space, themedStyles} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

/** `color` is one of the theme's fills or status colours, on which white text reads. */
export function Pill({label, icon, color}: {label: string; icon: IconName; color: string}) {
  return (
    <PlainView style={[useStyles().pill, {backgroundColor: color}]}>
      <Icon name={icon} size={14} tone="onFill" />
      <Text size="caption" weight="medium" tone="onFill" numberOfLines={1} style={useStyles().label}>
        {label}
      </Text>
    </PlainView>
  );
}

export function CountBubble({count}: {count: string}) {
  return (
    <PlainView style={useStyles().bubble}>
      <Text size="caption" weight="bold" tone="actionText">
        {count}
      </Text>
    </PlainView>
  );
}

const useStyles = themedStyles(colors => ({
  label: {flexShrink: 1},
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.round,
  },
  bubble: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.bubble,
  },
}));
