import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import FormScrollView from '../form/FormScrollView';
import ScreenList from './ScreenList';

/** The scrolling part of ScreenLayout, with the bars that are not pinned. */
const ScreenBody = ({ header, footer, listProps, contentStyle, children }) =>
  listProps ? (
    <ScreenList header={header} footer={footer} {...listProps}>
      {children}
    </ScreenList>
  ) : (
    <FormScrollView>
      {header}
      <View style={[styles.content, contentStyle]}>{children}</View>
      {footer}
    </FormScrollView>
  );

export default ScreenBody;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.screenGutter,
    paddingVertical: spacing.cardGap,
  },
});
