import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  HeaderPanel,
  IconButton,
  Logo,
  ScreenHeader,
  SplitRow,
} from '../../components';
import { useSession } from '../../hooks/sessionHooks';
import { useSyncValue } from '../../hooks/syncHooks';
import CurrentSyncBadge from '../common/CurrentSyncBadge';
import { joinDetails } from '../common/joinDetails';
import { useLastSyncText } from '../common/useLastSyncText';
import FarmCounts from './FarmCounts';
import { useHomeMenu } from './useHomeMenu';

const SyncSummaryPanel = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const lastSyncText = useLastSyncText();
  const isSessionExpired = useSyncValue('isSessionExpired');

  return (
    <HeaderPanel
      accessibilityHint={t('title')}
      onPress={() => navigation.navigate('SyncDetails')}
    >
      <SplitRow>
        <CurrentSyncBadge />
        <AppText variant="caption" color="onHeader">
          {isSessionExpired ? t('state.expired.title') : lastSyncText}
        </AppText>
      </SplitRow>
    </HeaderPanel>
  );
};

/** The farm, the user, the sync badge and the counts of `summary`, once it has loaded. */
const HomeHeader = ({ summary }) => {
  const { t } = useTranslation('home');
  const { farm, user } = useSession();
  const openMenu = useHomeMenu();
  const subtitle = joinDetails(
    farm?.growerCode,
    user.displayName,
    t(`common:role.${user.role}`),
  );

  return (
    <ScreenHeader
      left={<Logo />}
      title={farm?.name ?? t('common:app_name')}
      titleVariant="heading"
      subtitle={subtitle}
      right={
        <IconButton icon="menu" label={t('menu.open')} onPress={openMenu} />
      }
    >
      <SyncSummaryPanel />
      <FarmCounts summary={summary} />
    </ScreenHeader>
  );
};

export default HomeHeader;
