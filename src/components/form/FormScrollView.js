import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getRevealOffset } from './getRevealOffset';

/** Provides `setFocusedField(view | null)` inside a FormScrollView. */
export const FocusedFieldContext = createContext(null);

/**
 * A ScrollView that keeps the focused TextField visible, with its label and
 * error, when the field gains focus and when the keyboard resizes the viewport.
 */
const FormScrollView = ({
  contentContainerStyle,
  children,
  ...scrollViewProps
}) => {
  const scrollViewRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const setFocusedField = useCallback(field => {
    focusedFieldRef.current = field;
    const contentView = scrollViewRef.current?.getInnerViewRef();
    if (!field || !contentView) {
      return;
    }
    field.measureLayout(contentView, (left, top, width, height) =>
      scrollViewRef.current?.scrollTo({
        y: getRevealOffset({ top, height }, viewportRef.current),
      }),
    );
  }, []);

  const handleLayout = ({ nativeEvent }) => {
    viewportRef.current.height = nativeEvent.layout.height;
    setFocusedField(focusedFieldRef.current);
  };

  const handleScroll = ({ nativeEvent }) => {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollViewProps}
    >
      <FocusedFieldContext value={setFocusedField}>
        {children}
      </FocusedFieldContext>
    </ScrollView>
  );
};

export default FormScrollView;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
