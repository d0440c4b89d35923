import type {FlexStyle, ViewProps} from 'react-native';
import {PlainView} from '../../platform/plainViews';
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
  (
    gap: Gap,
    align: LayoutProps['align'],
    justify: LayoutProps['justify'],
    wrap?: boolean,
    flexDirection?: 'row',
  ): FlexStyle => ({
    flexDirection,
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
  }),
);

export function Column({gap = 'md', align, justify, grow, wrap, style, ...rest}: LayoutProps) {
  return <PlainView {...rest} style={[layoutOf(gap, align, justify, wrap), grow && growing, style]} />;
}

export function Row({gap = 'sm', align = 'center', justify, grow, wrap = LARGE_TEXT, style, ...rest}: LayoutProps) {
  return <PlainView {...rest} style={[layoutOf(gap, align, justify, wrap, 'row'), grow && growing, style]} />;
}

export function Divider() {
  return <PlainView style={useStyles().divider} />;
}

const useStyles = themedStyles(colors => ({
  divider: {height: 1, backgroundColor: colors.divider},
}));
