import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

interface Drawn {
  type: string;
  props: {style?: object};
  children: (Drawn | string)[] | null;
}

const WEB_PROPS = ['className', 'dataSet', 'href', 'onKeyDown', 'onMouseDown'];
const WEB_STYLES = /^(overflow[XYW]|white|word|transition|grid|textOverflow)/;
const WEB_VALUES = /^(fixed|sticky|grid|block|inline.*|calc\(.*|[\d.]+(px|r?em|vh|vw))$/;

function faultsIn({type, props, children}: Drawn): string[] {
  const style = Object.entries(StyleSheet.flatten(props.style) ?? {});
  return [
    ...(/^[a-z]/.test(type) ? [`the element <${type}>`] : []),
    ...WEB_PROPS.filter(name => name in props).map(name => `the prop ${name}`),
    ...style.filter(([name, value]) => WEB_STYLES.test(name) || WEB_VALUES.test(value)).map(rule => rule.join(': ')),
    ...(children ?? []).flatMap(child => {
      if (typeof child !== 'string') return faultsIn(child);
      return type === 'Text' ? [] : [`"${child}" outside <Text>`];
    }),
  ];
}

/** What is on screen that a browser accepts and a phone does not. */
export const nativeFaults = (): string[] => [screen.toJSON() ?? []].flat().flatMap(faultsIn);
