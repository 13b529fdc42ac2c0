// In a browser the navigators hide a screen with `display: none`, which loses its scroll position and makes a
// recycled list draw every row. Here they leave it in place, and `content-visibility` hides it with its layout kept.
import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

function Scene({ children }: { children: ReactElement }): ReactElement {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div
      style={{
        display: 'flex',
        flexDirection: 'column',
        height: '100%',
        contain: 'strict',
        contentVisibility,
      }}
    >
      {children}
    </div>
  );
}

export const sceneLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <Scene>{children}</Scene>
);
