import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppPressable,
  AppText,
  Button,
  Divider,
  Icon,
  IconBadge,
  IconTile,
  SplitRow,
} from '../../components';
import { useSession } from '../../hooks/sessionHooks';
import { useSyncStatus } from '../../hooks/syncHooks';
import { sizes, spacing } from '../../theme';
import CurrentSyncBadge from '../common/CurrentSyncBadge';
import { joinDetails } from '../common/joinDetails';
import { useLastSyncText } from '../common/useLastSyncText';

const getInitials = displayName =>
  displayName
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('');

const MenuRow = ({
  left,
  title,
  titleColor,
  subtitle,
  chip,
  hasChevron,
  onPress,
}) => {
  const Container = onPress ? AppPressable : View;

  return (
    <Container style={styles.row} onPress={onPress}>
      {left}
      <SplitRow style={styles.content}>
        <View>
          <AppText variant="rowTitle" color={titleColor}>
            {title}
          </AppText>
          <AppText variant="bodySecondary" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {chip}
      </SplitRow>
      {hasChevron && (
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      )}
    </Container>
  );
};

/** Home's menu. It calls `onClose({item, unsentCount})` for the chosen item. */
const MenuSheet = ({ languageName, onClose }) => {
  const { t } = useTranslation('home');
  const { farm, user } = useSession();
  const { pendingCount, refusedCount } = useSyncStatus();
  const lastSyncText = useLastSyncText();
  const unsentCount = pendingCount + refusedCount;
  const chooseItem = item => onClose({ item, unsentCount });

  return (
    <View>
      <MenuRow
        left={
          <IconBadge size={sizes.iconTile}>
            <AppText
              variant="bodyStrong"
              color="primary"
              allowFontScaling={false}
            >
              {getInitials(user.displayName)}
            </AppText>
          </IconBadge>
        }
        title={user.displayName}
        subtitle={joinDetails(t(`common:role.${user.role}`), farm?.name)}
      />
      <Divider />
      <MenuRow
        left={<IconTile icon="sync" />}
        title={t('common:action.sync_now')}
        subtitle={lastSyncText}
        chip={<CurrentSyncBadge />}
        onPress={() => chooseItem('syncNow')}
      />
      <Divider />
      <MenuRow
        hasChevron
        left={<IconTile icon="list" />}
        title={t('sync:title')}
        subtitle={t('menu.sync_details')}
        onPress={() => chooseItem('syncDetails')}
      />
      <Divider />
      <MenuRow
        hasChevron
        left={<IconTile icon="language" />}
        title={t('session:language')}
        subtitle={languageName}
        onPress={() => chooseItem('language')}
      />
      <Divider />
      <MenuRow
        left={<IconTile icon="log-out-outline" tone="danger" />}
        title={t('session:sign_out.action')}
        titleColor="danger"
        subtitle={
          unsentCount > 0
            ? t('session:sign_out.unsent', { count: unsentCount })
            : t('menu.all_sent')
        }
        onPress={() => chooseItem('signOut')}
      />
      <Button
        variant="outline"
        label={t('common:action.close')}
        style={styles.closeButton}
        onPress={onClose}
      />
    </View>
  );
};

export default MenuSheet;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    paddingHorizontal: spacing.xs,
  },
  content: { flex: 1 },
  closeButton: { marginTop: spacing.md },
});
