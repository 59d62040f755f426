import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile } from '../../components';
import { usePermission } from '../../hooks/sessionHooks';
import { spacing } from '../../theme';
import { useNewBatch } from '../common/useNewBatch';

const Shortcut = ({ icon, label, onPress }) => (
  <Card style={styles.shortcut} onPress={onPress}>
    <IconTile icon={icon} />
    <AppText variant="bodyStrong">{label}</AppText>
  </Card>
);

/** The buttons that lead to each job that the user's role has. */
const ShortcutGrid = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canListBins = usePermission('listBins');
  const handleNewBatch = useNewBatch();
  const batchesShortcut = (
    <Shortcut
      icon="layers"
      label={t('batches:title')}
      onPress={() => navigation.navigate('Batches')}
    />
  );

  return (
    <View style={styles.grid}>
      <View style={styles.column}>
        <Shortcut
          icon="pricetag"
          label={t('action.register_bin')}
          onPress={() => navigation.navigate('RegisterBin')}
        />
        {canListBins && (
          <Shortcut
            icon="cube"
            label={t('bins:title')}
            onPress={() => navigation.navigate('Bins')}
          />
        )}
      </View>
      <View style={styles.column}>
        <Shortcut
          icon="add-circle"
          label={t('action.new_batch')}
          onPress={handleNewBatch}
        />
        {canListBins && batchesShortcut}
      </View>
      {!canListBins && <View style={styles.fullRow}>{batchesShortcut}</View>}
    </View>
  );
};

export default ShortcutGrid;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.buttonGap },
  column: { flexGrow: 1, maxWidth: '100%', gap: spacing.buttonGap },
  fullRow: { width: '100%' },
  shortcut: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.buttonGap,
    padding: 9,
  },
});
