// A View or Text prepares for touches, layout events and a hundred other props, which is most of the cost of drawing it.
// One that has only a style is a bare element here. index.html gives its class the defaults of a View or a Text.
import type {HTMLAttributes} from 'react';
import {Text, View, type TextProps, type TextStyle, type ViewProps} from 'react-native';
import {unstable_createElement} from 'react-native-web';
import {sharedStyles} from '../theme/sharedStyles';

interface Resolved {
  attributes?: HTMLAttributes<HTMLElement>;
  followedBy?: WeakMap<object, Resolved>;
}

function follow(resolved: Resolved, style: unknown): Resolved {
  if (!style) return resolved;
  if (Array.isArray(style)) return style.reduce(follow, resolved);
  resolved.followedBy ??= new WeakMap();
  if (!resolved.followedBy.has(style)) resolved.followedBy.set(style, {});
  return resolved.followedBy.get(style)!;
}

/** Turns each sequence of styles into attributes once. */
function resolverFor(base: string) {
  const unstyled: Resolved = {};
  function resolve(style: unknown) {
    const {className = '', ...rest} = unstable_createElement('div', {style}).props;
    return {...rest, className: `${base} ${className}`};
  }
  return (style: unknown) => (follow(unstyled, style).attributes ??= resolve(style));
}

const asView = resolverFor('view');
const asText = resolverFor('text');

const hasOnly = (props: object, names: string[]) => Object.keys(props).every(name => names.includes(name));
const VIEW_PROPS = ['style', 'children'];
const CELL_PROPS = [...VIEW_PROPS, 'role'];
const TEXT_PROPS = [...VIEW_PROPS, 'maxFontSizeMultiplier', 'numberOfLines', 'aria-hidden'];

export function PlainView(props: ViewProps) {
  if (!hasOnly(props, props.role === 'cell' ? CELL_PROPS : VIEW_PROPS)) return <View {...props} />;
  const {className, style} = asView(props.style);
  return (
    <div role={props.role} className={className} style={style}>
      {props.children}
    </div>
  );
}

const cutAfter = sharedStyles(
  (lines: number) =>
    ({
      maxWidth: '100%',
      textOverflow: 'ellipsis',
      ...(lines === 1
        ? {overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal'}
        : {overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lines}),
    }) as unknown as TextStyle,
);

export function PlainText(props: TextProps) {
  if (!hasOnly(props, TEXT_PROPS)) return <Text {...props} />;
  const {className, style} = asText([props.numberOfLines && cutAfter(props.numberOfLines), props.style]);
  return (
    <div dir="auto" aria-hidden={props['aria-hidden'] || undefined} className={className} style={style}>
      {props.children}
    </div>
  );
}
