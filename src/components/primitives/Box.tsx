import type { ComponentType } from 'react';
import { View } from 'react-native';
import type { BoxProps } from './boxProps';

export const Box: ComponentType<BoxProps> = View;
