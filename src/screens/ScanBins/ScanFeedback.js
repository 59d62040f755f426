import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  BinIdentity,
  Button,
  Icon,
  SplitRow,
} from '../../components';
import { MAX_BINS_PER_BATCH } from '../../domain/submission';
import { radii, spacing, useThemedStyles } from '../../theme';
import ScanPromptPanel from '../common/ScanPromptPanel';

const NOTICES = {
  repeated: { tone: 'info' },
  inOtherDraft: { tone: 'warning' },
  unknownTag: { tone: 'warning' },
  dispatched: { tone: 'danger', messageKey: 'advice.dispatched' },
  batchFull: { tone: 'danger', messageKey: 'advice.batch_full' },
  notSaved: { tone: 'danger' },
};

const getNotice = ({ outcome = 'notSaved', sourceBatch }) =>
  sourceBatch?.status === 'rejected'
    ? { tone: 'danger', messageKey: 'advice.rejected' }
    : NOTICES[outcome];

const LastBinPanel = ({ bin, onUndo }) => {
  const { t } = useTranslation('scanning');
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.panel}>
      <Icon name="checkmark-circle" size={44} color="success" />
      <SplitRow style={styles.details}>
        <View>
          <AppText variant="chip" color="success">
            {t('last_added')}
          </AppText>
          <BinIdentity bin={bin} titleVariant="title" />
        </View>
        <Button
          isCompact
          variant="outline"
          icon="arrow-undo"
          label={t('common:action.undo')}
          onPress={onUndo}
        />
      </SplitRow>
    </View>
  );
};

const LastScanResult = ({
  scanner,
  lastResult,
  resultTitle,
  lastAddedBin,
  undoLastAddition,
}) => {
  const { t } = useTranslation('scanning');
  const notice = lastResult && getNotice(lastResult);

  if (scanner.problemMessage) {
    return <Banner isAlert tone="warning" title={scanner.problemMessage} />;
  }
  if (notice?.tone === 'danger') {
    return (
      <Banner
        tone="danger"
        title={resultTitle}
        message={
          notice.messageKey &&
          t(notice.messageKey, { limit: MAX_BINS_PER_BATCH })
        }
      />
    );
  }
  return (
    <>
      {notice && <Banner isCompact tone={notice.tone} title={resultTitle} />}
      {lastAddedBin && (
        <LastBinPanel bin={lastAddedBin} onUndo={undoLastAddition} />
      )}
    </>
  );
};

/** The last scan's result and the reader's readiness. Its props are a result of `useContinuousScan`. */
const ScanFeedback = scan => {
  const { t } = useTranslation('scanning');

  return (
    <>
      <LastScanResult {...scan} />
      {scan.scanner.status === 'scanning' && (
        <ScanPromptPanel title={t('ready.title')} />
      )}
    </>
  );
};

export default ScanFeedback;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.successSoft,
    },
    details: { flex: 1 },
  });
