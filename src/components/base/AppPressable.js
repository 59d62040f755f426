import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/**
 * The base of every control. It calls `onPress` without arguments, and ignores
 * further presses while a promise that `onPress` returned is pending.
 */
const AppPressable = ({ onPress, style, ...pressableProps }) => {
  const isPendingRef = useRef(false);

  const handlePress = () => {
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
