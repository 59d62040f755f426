import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button, useToast } from '../../components';
import { DISPATCH_FIELDS } from '../../domain/dispatchDetails';
import { useSession } from '../../hooks/sessionHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { getDocketBinName } from '../common/binText';
import { FIELD_LABEL_KEYS } from '../common/dispatchText';
import { groupBinsByType } from '../common/groupBinsByType';
import { useLoadText } from '../common/useLoadText';

/** Hands a batch's dispatch details and bins, as text, to the system share sheet. */
const ShareDocketButton = ({ batch }) => {
  const { t } = useTranslation('batches');
  const { formatFullDateTime } = useFormatters();
  const { farm } = useSession();
  const { showToast } = useToast();
  const getLoadText = useLoadText();

  const buildDocketText = () => {
    const headingLines = [
      `${t('docket.title')} – ${t('common:batch_name', { number: batch.localNumber })}`,
      `${farm.name} (${farm.growerCode})`,
      `${t('event.submitted.message', { name: batch.confirmedByName })}, ${formatFullDateTime(batch.confirmedAt)}`,
    ];
    const detailLines = DISPATCH_FIELDS.filter(field => batch[field]).map(
      field => `${t(FIELD_LABEL_KEYS[field])}: ${batch[field]}`,
    );
    const totalLine = `${t('docket.total')}: ${getLoadText(batch)}`;
    const binSections = groupBinsByType(batch.bins).map(group => [
      `${group.binTypeName}: ${getLoadText(group)}`,
      group.bins.map(bin => getDocketBinName(t, bin)).join(', '),
    ]);
    return [headingLines, [...detailLines, totalLine], ...binSections]
      .map(lines => lines.join('\n'))
      .join('\n\n');
  };

  const handleShare = async () => {
    try {
      await Share.share({
        title: t('docket.title'),
        message: buildDocketText(),
      });
    } catch {
      showToast({ tone: 'danger', message: t('docket.failed') });
    }
  };

  return (
    <Button
      icon="share-outline"
      label={t('docket.share')}
      onPress={handleShare}
    />
  );
};

export default ShareDocketButton;
