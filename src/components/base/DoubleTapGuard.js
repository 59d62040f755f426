import { createContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../hooks/useDependencies';

const GUARD_DURATION_MS = 400;
const GUARD_SIZE = 96;

/** Provides the function through which a control reports the position of a press. */
export const PressPositionContext = createContext(() => {});

/**
 * Briefly covers the position of each press. The first tap of a double tap can
 * put another control there, such as Confirm in place of Review, and the second
 * tap must not reach it.
 */
const DoubleTapGuard = ({ children }) => {
  const { clock } = useDependencies();
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!position) {
      return undefined;
    }
    const timerId = clock.setTimeout(
      () => setPosition(null),
      GUARD_DURATION_MS,
    );
    return () => clock.clearTimeout(timerId);
  }, [clock, position]);

  return (
    <PressPositionContext value={setPosition}>
      {children}
      {position && (
        <View aria-hidden style={styles.layer}>
          <View
            testID="double-tap-cover"
            collapsable={false}
            style={[styles.cover, { left: position.x, top: position.y }]}
            onStartShouldSetResponder={() => true}
          />
        </View>
      )}
    </PressPositionContext>
  );
};

export default DoubleTapGuard;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  cover: { width: GUARD_SIZE, height: GUARD_SIZE, margin: -GUARD_SIZE / 2 },
});
