import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';

type Props = Omit<ComponentPropsWithRef<typeof ScrollView>, 'style' | 'contentContainerStyle'>;

const { block } = StyleSheet.create({ block: { display: 'block' } as unknown as ViewStyle });

/** For one child, which needs no flex box around it. A browser lays a block out sooner. */
export function PlainScrollView(props: Props): ReactElement {
  return <ScrollView style={block} contentContainerStyle={block} {...props} />;
}
