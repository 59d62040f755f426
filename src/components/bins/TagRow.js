import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, useThemedStyles } from '../../theme';
import AppText from '../base/AppText';
import Icon from '../base/Icon';
import IconBadge from '../content/IconBadge';
import LabeledValue from '../content/LabeledValue';
import SplitRow from '../layout/SplitRow';
import StatusChip from '../status/StatusChip';

const STATES = {
  saved: { tone: 'primary' },
  read: { tone: 'success', chipIcon: 'checkmark-circle', chipKey: 'tag.read' },
  inUse: { tone: 'danger', chipIcon: 'alert-circle', chipKey: 'tag.in_use' },
  waiting: { tone: 'scan', placeholderKey: 'tag.waiting' },
  notScanned: { tone: 'neutral', placeholderKey: 'tag.not_scanned' },
};

/**
 * Tag `letter` of a bin, as a row of a DividedCard. In the `waiting` state it
 * draws its own dashed card.
 */
const TagRow = ({ letter, tagId, state = 'saved' }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { tone, chipIcon, chipKey, placeholderKey } = STATES[state];
  const isWaiting = state === 'waiting';

  return (
    <View style={[styles.row, isWaiting && styles.waitingRow]}>
      <IconBadge
        tone={tone}
        size={sizes.iconTile}
        style={isWaiting && styles.waitingBadge}
      >
        <AppText
          allowFontScaling={false}
          variant="heading"
          color={isWaiting ? 'onScan' : tones[tone].foreground}
        >
          {letter}
        </AppText>
      </IconBadge>
      <SplitRow style={styles.details}>
        <LabeledValue
          label={t('tag.name', { letter })}
          value={placeholderKey ? t(placeholderKey) : tagId}
          variant={placeholderKey ? 'rowTitle' : 'tagId'}
          color={isWaiting ? 'onScanSoft' : undefined}
        />
        {chipKey && (
          <StatusChip icon={chipIcon} tone={tone} label={t(chipKey)} />
        )}
      </SplitRow>
      {isWaiting && <Icon name="radio-outline" size={28} color="onScanSoft" />}
    </View>
  );
};

export default TagRow;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.cardPadding,
      paddingVertical: 14,
    },
    waitingRow: {
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.scan,
      borderRadius: radii.card,
      backgroundColor: colors.scanSoft,
    },
    waitingBadge: { backgroundColor: colors.scan },
    details: { flex: 1 },
  });
