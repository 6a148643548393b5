import { StyleSheet } from 'react-native';

const STYLE_ATTRIBUTES = jest.requireActual(
  'react-native/Libraries/Components/View/ReactNativeStyleAttributes',
).default;
const CSS_LENGTH_PATTERN = /^(calc\(|-?[\d.]+(px|r?em|d?v[hw])$)/;
const TEXT_TYPES = new Set(['Text', 'TextInput']);

/** Lists what a browser accepts in a rendered JSON tree, but a phone throws on or ignores. */
export function listNativeFaults(tree) {
  return [tree].flat().flatMap(({ children, props, type }) => {
    const styleFaults = Object.entries(StyleSheet.flatten(props.style) ?? {})
      .filter(
        ([name, value]) => !(name in STYLE_ATTRIBUTES) || CSS_LENGTH_PATTERN.test(String(value)),
      )
      .map(([name, value]) => `${type} has the unsupported style ${name}: ${value}`);
    const childFaults = (children ?? []).flatMap((child) => {
      if (typeof child !== 'string') {
        return listNativeFaults(child);
      }
      return TEXT_TYPES.has(type) ? [] : [`${type} has the raw text "${child}"`];
    });
    return [...styleFaults, ...childFaults];
  });
}
