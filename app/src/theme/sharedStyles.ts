import {StyleSheet, type TextStyle} from 'react-native';

/** Builds each variant once. In a browser it then is a class, which costs far less than an inline style. */
export function sharedStyles<Variant extends unknown[], Style extends TextStyle>(
  build: (...variant: Variant) => Style,
) {
  const made = new Map<string, Style>();
  return (...variant: Variant): Style => {
    const key = variant.join();
    if (!made.has(key)) made.set(key, StyleSheet.create({style: build(...variant)}).style);
    return made.get(key)!;
  };
}
