import { useTranslation } from 'react-i18next';
import { EmptyListView } from '../../components';
import { useDependencies } from '../../hooks/useDependencies';
import { useBinRemoval } from '../common/useBinRemoval';
import DraftBinRow from './DraftBinRow';

const JUST_ADDED_DURATION_MS = 60_000;

/** Returns the `listProps` that show a draft's bins, last scan first. */
export const useDraftBinList = ({ bins, refusedSubmit }) => {
  const { t } = useTranslation('batchBuilder');
  const { clock } = useDependencies();
  const removeBin = useBinRemoval();
  const unavailableBinIds = refusedSubmit?.operation.refusal.binIds ?? [];

  const getMarker = (bin, index) => {
    if (bin.isRegistrationRefused) {
      return 'conflict';
    }
    if (unavailableBinIds.includes(bin.id)) {
      return 'refused';
    }
    const ageMs = clock.now() - Date.parse(bin.addedToBatchAt);
    return index === 0 && ageMs < JUST_ADDED_DURATION_MS ? 'justAdded' : null;
  };

  return {
    data: [...bins].reverse(),
    rowGap: 0,
    renderItem: ({ item, index }) => (
      <DraftBinRow
        bin={item}
        position={bins.length - index}
        isFirst={index === 0}
        marker={getMarker(item, index)}
        onRemove={removeBin}
      />
    ),
    emptyView: (
      <EmptyListView
        icon="cube-outline"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    ),
  };
};
