import { useContext, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { PressPositionContext } from './DoubleTapGuard';

/**
 * The base of every control. It calls `onPress` without arguments, and ignores
 * further presses while a promise that `onPress` returned is pending.
 */
const AppPressable = ({ onPress, style, ...pressableProps }) => {
  const isPendingRef = useRef(false);
  const reportPressPosition = useContext(PressPositionContext);

  const handlePress = event => {
    // A press from a keyboard or a screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (pageX) {
      reportPressPosition({ x: pageX, y: pageY });
    }
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (typeof result?.finally === 'function') {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  };

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

export default AppPressable;

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
