import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable, Banner, Icon, LabeledValue } from '../../components';
import { sizes, spacing } from '../../theme';
import { FIELD_LABEL_KEYS, getBlockerMessage } from '../common/dispatchText';

/** Every reason that a draft cannot be submitted; each leads to its field. */
const BlockerList = ({ blockers, onPressField }) => {
  const { t } = useTranslation('review');

  return (
    <Banner isAlert tone="danger" title={t('not_ready')}>
      {blockers.map(blocker => (
        <AppPressable
          key={`${blocker.field}:${blocker.reason}`}
          style={styles.row}
          onPress={() => onPressField(blocker.field)}
        >
          <LabeledValue
            label={t(FIELD_LABEL_KEYS[blocker.field] ?? 'bins:title')}
            value={getBlockerMessage(t, blocker)}
            style={styles.text}
          />
          <Icon name="chevron-forward" size={20} color="danger" />
        </AppPressable>
      ))}
    </Banner>
  );
};

export default BlockerList;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
