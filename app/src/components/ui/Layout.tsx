import {View, type FlexStyle, type ViewProps} from 'react-native';
import {growing, LARGE_TEXT, sharedStyles, space, themedStyles} from '../../theme';

type Gap = keyof typeof space | 'none';

interface LayoutProps extends ViewProps {
  gap?: Gap;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
  wrap?: boolean;
}

const layoutOf = sharedStyles(
  (gap: Gap, align: LayoutProps['align'], justify: LayoutProps['justify'], wrap?: boolean): FlexStyle => ({
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
  }),
);

export function Column({gap = 'md', align, justify, grow, wrap, style, ...rest}: LayoutProps) {
  return <View {...rest} style={[layoutOf(gap, align, justify, wrap), grow && growing, style]} />;
}

export function Row({gap = 'sm', align = 'center', wrap = LARGE_TEXT, style, ...rest}: LayoutProps) {
  return <Column {...rest} gap={gap} align={align} wrap={wrap} style={[useStyles().row, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row'},
  divider: {height: 1, backgroundColor: colors.divider},
}));
