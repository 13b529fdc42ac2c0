import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedFieldInView } from '../hooks/useFocusedFieldInView';
import { t } from '../locales';
import { GAP, GUTTER, layout } from '../theme/metrics';
import { Backdrop } from './Backdrop';
import { IconButton } from './buttons/IconButton';
import { Box } from './primitives/Box';
import { PlainScrollView } from './primitives/PlainScrollView';
import { Words } from './Words';

export interface ScreenFrameProps {
  title: string;
  onBack?: () => void;
  /** Beside the title. */
  action?: ReactNode;
  /** Stays in view under the title. */
  pinned?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The children are a list that scrolls itself. */
  isList?: boolean;
  /** Scrolls to the top whenever this changes. */
  scrollKey?: unknown;
  children: ReactNode;
}

/** The space that content leaves for the tab bar or the home bar. */
export function useBottomSpace(): number {
  const { bottom } = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? bottom) + GUTTER;
}

export function ScreenFrame({
  title,
  onBack,
  action,
  pinned,
  footer,
  isList,
  scrollKey,
  children,
}: ScreenFrameProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomSpace = useBottomSpace();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollProps = useFocusedFieldInView(scroller, content);
  useEffect(() => {
    if (scrollKey) scroller.current?.scrollTo({ y: 0 });
  }, [scrollKey]);

  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.column, { paddingTop: top }]}>
        <Box style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
          <Words variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5} style={layout.fill}>
            {title}
          </Words>
          {action}
        </Box>
        {pinned ? <Box style={styles.pinned}>{pinned}</Box> : null}
        {isList ? (
          children
        ) : (
          <PlainScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" {...scrollProps}>
            <View
              ref={content}
              collapsable={false}
              style={[styles.content, { paddingBottom: footer ? GAP : bottomSpace }]}
            >
              {children}
            </View>
          </PlainScrollView>
        )}
        {footer ? (
          <Box style={[styles.content, styles.footer, { paddingBottom: bottomSpace }]}>{footer}</Box>
        ) : null}
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingLeft: 20,
    paddingRight: GUTTER,
    paddingVertical: 4,
  },
  headerWithBack: { paddingLeft: 6 },
  pinned: { paddingHorizontal: 20, paddingBottom: GAP },
  content: { paddingHorizontal: GUTTER, gap: GAP },
  footer: { paddingTop: 8, gap: 6 },
});
