import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  AppPressable,
  AppText,
  BinIdentity,
  Icon,
  SplitRow,
  StatusChip,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing, useThemedStyles } from '../../theme';
import { getBinName } from '../common/binText';
import GroupedRow from '../common/GroupedRow';

const MARKERS = {
  justAdded: {
    icon: 'checkmark-circle',
    tone: 'success',
    labelKey: 'just_added',
  },
  conflict: {
    icon: 'warning',
    tone: 'danger',
    labelKey: 'common:sync_state.conflict',
  },
  refused: { icon: 'alert-circle', tone: 'danger', labelKey: 'sync:refused' },
};

/** A bin in a draft. A swipe to the left, or an accessibility action, removes it. */
const DraftBinRow = ({ bin, position, isFirst, marker, onRemove }) => {
  const { t } = useTranslation('batchBuilder');
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isSwipedRef = useRef(false);
  const removeLabel = t('remove_bin', { bin: getBinName(bin) });
  const chip = MARKERS[marker];

  const handleRemove = () => onRemove(bin);

  // The touch that swipes the row, or closes it again, is not a request to open the bin.
  const handlePress = () => {
    if (!isSwipedRef.current) {
      navigation.navigate('BinDetail', { binId: bin.id });
    }
  };

  const renderRemoveAction = () => (
    <AppPressable
      aria-label={removeLabel}
      style={styles.removeAction}
      onPress={handleRemove}
    >
      <Icon name="trash-outline" color="onDangerFill" />
      <AppText variant="label" color="onDangerFill">
        {t('remove')}
      </AppText>
    </AppPressable>
  );

  return (
    <GroupedRow isFirst={isFirst} isLast={position === 1}>
      <Swipeable
        overshootRight={false}
        renderRightActions={renderRemoveAction}
        onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
        onSwipeableClose={() => (isSwipedRef.current = false)}
      >
        <View style={styles.surface}>
          <AppPressable
            accessibilityActions={[{ name: 'remove', label: removeLabel }]}
            style={styles.row}
            onAccessibilityAction={handleRemove}
            onPress={handlePress}
          >
            <View style={styles.position}>
              <AppText variant="label" color="textSecondary">
                {position}
              </AppText>
            </View>
            <SplitRow style={styles.details}>
              <BinIdentity bin={bin} />
              {chip ? (
                <StatusChip
                  icon={chip.icon}
                  tone={chip.tone}
                  label={t(chip.labelKey)}
                />
              ) : (
                <AppText variant="caption" color="textSecondary">
                  {formatTime(bin.addedToBatchAt)}
                </AppText>
              )}
            </SplitRow>
          </AppPressable>
        </View>
      </Swipeable>
    </GroupedRow>
  );
};

export default memo(DraftBinRow);

const createStyles = ({ colors }) =>
  StyleSheet.create({
    surface: { backgroundColor: colors.surface },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.cardPadding,
      paddingVertical: spacing.md,
    },
    position: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 40,
      minHeight: 40,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceMuted,
    },
    details: { flex: 1 },
    removeAction: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 96,
      paddingHorizontal: spacing.sm,
      backgroundColor: colors.dangerFill,
    },
  });
