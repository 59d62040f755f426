import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, IconBadge } from '../../components';
import { radii, sizes, spacing, useThemedStyles } from '../../theme';

/** Tells the user that the reader is listening for a bin's tag. */
const ScanPromptPanel = ({ title }) => {
  const { t } = useTranslation('scanning');
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible style={styles.panel}>
      <IconBadge size={sizes.iconTile} style={styles.badge}>
        <Icon name="radio-outline" size={26} color="onScan" />
      </IconBadge>
      <View style={styles.text}>
        <AppText variant="rowTitle" color="onScanSoft">
          {title}
        </AppText>
        <AppText variant="bodySecondary" color="onScanSoft">
          {t('ready.message')}
        </AppText>
      </View>
    </View>
  );
};

export default ScanPromptPanel;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: 14,
      borderRadius: radii.card,
      backgroundColor: colors.scanSoft,
    },
    badge: { backgroundColor: colors.scan },
    text: { flex: 1 },
  });
