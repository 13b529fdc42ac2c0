import type { ViewProps } from 'react-native';

/** For a ref, a measurement or a gesture, use `View`. */
export type BoxProps = Pick<
  ViewProps,
  'style' | 'children' | 'accessible' | 'role' | 'aria-label' | 'aria-hidden' | 'aria-live'
>;
