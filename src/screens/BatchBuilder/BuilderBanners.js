import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../components';
import { useBinActions } from '../../hooks/binHooks';
import RefusedSubmitBanner from '../common/RefusedSubmitBanner';

/** Explains a draft's refused submit, and offers to replace its duplicate registrations. */
const BuilderBanners = ({ batch: { refusedSubmit, refusedBins } }) => {
  const { t } = useTranslation('batchBuilder');
  const { replaceDuplicateBins } = useBinActions();
  const binIds = refusedBins
    .filter(({ replacement }) => replacement?.isUsable)
    .map(({ bin }) => bin.id);

  return (
    <>
      {refusedSubmit && <RefusedSubmitBanner refusedSubmit={refusedSubmit} />}
      {binIds.length > 0 && (
        <Banner
          tone="warning"
          title={t('duplicates.title', { count: binIds.length })}
          message={t('duplicates.message')}
        >
          <Button
            isCompact
            icon="swap-horizontal"
            label={t('duplicates.action')}
            onPress={() => replaceDuplicateBins({ binIds })}
          />
        </Banner>
      )}
    </>
  );
};

export default BuilderBanners;
