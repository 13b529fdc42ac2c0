// In a browser the navigators hide a screen with `display: none`, which loses its scroll position and makes a
// recycled list draw every row. Here they leave it in place, and `content-visibility` hides it with its layout kept.
import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, ReactElement } from 'react';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

// Out of the flow and contained, so that a change inside lays out nothing outside.
const SCENE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  contain: 'strict',
  display: 'flex',
  flexDirection: 'column',
  // The navigators switch this on each visit, and inheriting it would restyle the whole screen.
  pointerEvents: 'auto',
};

/** Measuring a preloaded tab has it laid out ahead of its first visit. */
const layOut = (scene: HTMLElement | null): void => void scene?.firstElementChild?.getBoundingClientRect();

function Scene({ children }: { children: ReactElement }): ReactElement {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div ref={layOut} style={{ ...SCENE, contentVisibility }}>
      {children}
    </div>
  );
}

export const sceneLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <Scene>{children}</Scene>
);
