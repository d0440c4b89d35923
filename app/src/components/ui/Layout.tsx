import {View, type FlexStyle, type ViewProps} from 'react-native';
import {space, themedStyles} from '../../theme';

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
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Row({gap = 'sm', align = 'center', style, ...rest}: LayoutProps) {
  return <Column {...rest} gap={gap} align={align} style={[useStyles().row, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row'},
  divider: {height: 1, backgroundColor: colors.divider},
}));
