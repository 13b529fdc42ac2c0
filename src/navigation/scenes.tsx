import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** Wraps each screen. A phone's navigators keep a screen that is out of sight as it was, so there is nothing to add. */
export const sceneLayout = ({ children }: { children: ReactElement }): ReactElement => children;
