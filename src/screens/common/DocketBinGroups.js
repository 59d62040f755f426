import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Divider, SplitRow } from '../../components';
import { spacing } from '../../theme';
import { getDocketBinName } from './binText';
import { groupBinsByType } from './groupBinsByType';
import { useLoadText } from './useLoadText';

/** The codes of a batch's bins, under a heading for each bin type. */
const DocketBinGroups = ({ bins }) => {
  const { t } = useTranslation();
  const getLoadText = useLoadText();

  return (
    <View style={styles.groups}>
      {groupBinsByType(bins).map((group, index) => (
        <Fragment key={group.binTypeId}>
          {index > 0 && <Divider />}
          <SplitRow>
            <AppText role="heading" variant="bodyStrong">
              {group.binTypeName}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {getLoadText(group)}
            </AppText>
          </SplitRow>
          <View accessible style={styles.codes}>
            {group.bins.map(bin => (
              <AppText key={bin.id} variant="tagIdSmall">
                {getDocketBinName(t, bin)}
              </AppText>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
};

export default DocketBinGroups;

const styles = StyleSheet.create({
  groups: { gap: 6, padding: spacing.cardPadding, paddingTop: 6 },
  codes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: 1,
  },
});
