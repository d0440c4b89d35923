import {View, type FlexStyle, type ViewProps} from 'react-native';
import {growing, LARGE_TEXT, space, themedStyles} from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
  wrap?: boolean;
}

export function Column({gap = 'md', align, justify, grow, wrap, style, ...rest}: LayoutProps) {
  const layout: FlexStyle = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...rest} style={[layout, grow && growing, style]} />;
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
