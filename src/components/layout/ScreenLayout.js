import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, spacing, useThemedStyles } from '../../theme';
import ToastOutlet from '../toast/ToastOutlet';
import { getPinnedBars } from './getPinnedBars';
import ScreenBody from './ScreenBody';
import SheetSurface from './SheetSurface';
import { useLayoutHeight } from './useLayoutHeight';

/**
 * The frame of a screen: `header`, a scrolling body and `footer`, clear of the
 * system bars and the keyboard. With `listProps` the body is a FlatList and
 * `children` precede its rows. `isSheet` draws the screen as a tall sheet.
 */
const ScreenLayout = ({
  header,
  hasHeaderInput = false,
  footer,
  listProps,
  contentStyle,
  isSheet = false,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [screenHeight, handleScreenLayout] = useLayoutHeight(Infinity);
  const [visibleHeight, handleVisibleLayout] = useLayoutHeight(Infinity);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight(0);
  const [footerHeight, handleFooterLayout] = useLayoutHeight(0);

  const { isHeaderPinned, isFooterPinned } = getPinnedBars({
    screenHeight,
    visibleHeight,
    headerHeight: header ? headerHeight : 0,
    footerHeight: footer ? footerHeight : 0,
    hasHeaderInput,
  });
  const hasPinnedFooter = Boolean(footer) && isFooterPinned;
  const Surface = isSheet ? SheetSurface : View;

  const headerBar = header && (
    <View style={styles.header} onLayout={handleHeaderLayout}>
      {header}
    </View>
  );
  const footerBar = footer ? (
    <View
      style={[
        styles.footer,
        !isSheet && styles.raisedFooter,
        { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md) },
      ]}
      onLayout={handleFooterLayout}
    >
      {footer}
    </View>
  ) : (
    <View style={{ height: insets.bottom }} />
  );

  return (
    // Edge-to-edge Android does not resize the window, so both platforms pad.
    // The negative offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={Math.min(spacing.sm - insets.bottom, 0)}
      style={[
        styles.screen,
        isSheet && styles.sheetBackdrop,
        (isSheet || !header) && { paddingTop: insets.top + spacing.sm },
      ]}
      onLayout={handleScreenLayout}
    >
      <Surface style={styles.fill} onLayout={handleVisibleLayout}>
        {isHeaderPinned && headerBar}
        <View style={styles.fill}>
          <ScreenBody
            header={isHeaderPinned ? null : headerBar}
            footer={hasPinnedFooter ? null : footerBar}
            listProps={listProps}
            contentStyle={contentStyle}
          >
            {children}
          </ScreenBody>
          <ToastOutlet bottomInset={hasPinnedFooter ? 0 : insets.bottom} />
        </View>
        {hasPinnedFooter && footerBar}
      </Surface>
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
    </KeyboardAvoidingView>
  );
};

export default ScreenLayout;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    sheetBackdrop: { backgroundColor: colors.headerStart },
    fill: { flex: 1 },
    header: { zIndex: 1 },
    footer: {
      gap: spacing.buttonGap,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.screenGutter,
    },
    raisedFooter: {
      backgroundColor: colors.surface,
      boxShadow: shadows.footer,
    },
    statusBarBackdrop: {
      position: 'absolute',
      top: 0,
      width: '100%',
      zIndex: 2,
      backgroundColor: colors.headerStart,
    },
  });
