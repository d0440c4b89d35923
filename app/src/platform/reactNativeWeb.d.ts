declare module 'react-native-web' {
  import type {HTMLAttributes, ReactElement} from 'react';
  export function unstable_createElement(type: 'div', props: object): ReactElement<HTMLAttributes<HTMLElement>>;
}
