import { useContext, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import Toast from './Toast';
import { ToastStateContext } from './useToast';

/**
 * Draws the current toast at the bottom of its parent. It draws nothing outside
 * a ToastProvider, as in the fallback of an error boundary.
 */
const ToastOutlet = ({ bottomInset }) => {
  const outletId = useId();
  const { toast, activeOutletId, registerOutlet } =
    useContext(ToastStateContext) ?? {};

  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  if (!toast || activeOutletId !== outletId) {
    return null;
  }
  return (
    <View style={[styles.outlet, { bottom: bottomInset + spacing.md }]}>
      <Toast {...toast} />
    </View>
  );
};

export default ToastOutlet;

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: spacing.screenGutter,
    right: spacing.screenGutter,
  },
});
