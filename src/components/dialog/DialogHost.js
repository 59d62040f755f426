import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { radii, shadows, spacing, useThemedStyles } from '../../theme';
import FormScrollView from '../form/FormScrollView';
import SheetSurface from '../layout/SheetSurface';

const ANIMATION_DURATION_MS = 200;

/**
 * Draws the open `dialog`. It renders in the view tree (`coverScreen` is off),
 * because a native modal that opens while another closes can freeze iOS.
 * A backdrop press closes only a sheet, so a stray touch answers no question.
 */
const DialogHost = ({ dialog: { id, render, isSheet, close } }) => {
  const styles = useThemedStyles(createStyles);
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const Surface = isSheet ? SheetSurface : View;
  const bottomPadding = { paddingBottom: insets.bottom + spacing.md };

  const handleDismiss = () => close();

  return (
    <Modal
      isVisible
      useNativeDriver
      coverScreen={false}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationInTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropOpacity={1}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      style={styles.modal}
      onBackButtonPress={handleDismiss}
      customBackdrop={
        <Pressable
          aria-hidden
          disabled={!isSheet}
          style={styles.backdrop}
          onPress={handleDismiss}
        />
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
      >
        <View
          style={[
            styles.overlay,
            { paddingTop: insets.top + spacing.md },
            isSheet
              ? styles.sheetPosition
              : [styles.dialogPosition, bottomPadding],
          ]}
        >
          <Surface
            key={id}
            aria-modal
            role="dialog"
            style={[styles.surface, !isSheet && styles.dialog]}
            onAccessibilityEscape={handleDismiss}
          >
            <FormScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={
                isSheet
                  ? [styles.sheetContent, bottomPadding]
                  : styles.dialogContent
              }
            >
              {render(close)}
            </FormScrollView>
          </Surface>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default DialogHost;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    modal: { margin: 0 },
    backdrop: { flex: 1, backgroundColor: colors.scrim },
    overlay: { flex: 1, pointerEvents: 'box-none' },
    sheetPosition: { justifyContent: 'flex-end' },
    dialogPosition: { alignItems: 'center', justifyContent: 'center' },
    surface: { flexShrink: 1 },
    dialog: {
      width: '88%',
      maxWidth: 420,
      overflow: 'hidden',
      borderRadius: radii.dialog,
      backgroundColor: colors.surface,
      boxShadow: shadows.dialog,
    },
    sheetContent: { gap: spacing.cardGap, padding: spacing.screenGutter },
    dialogContent: { padding: spacing.xl },
  });
