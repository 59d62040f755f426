import { ScreenLayout } from '../../components';
import { useHomeSummary } from '../../hooks/batchHooks';
import DownloadProgressCard from '../common/DownloadProgressCard';
import QueryPlaceholder from '../common/QueryPlaceholder';
import { useScaledWindowSize } from '../common/useScaledWindowSize';
import { usePasswordPrompt } from '../SignIn/usePasswordPrompt';
import AttentionBanners from './AttentionBanners';
import ContinueLoadingCard from './ContinueLoadingCard';
import DispatchChart from './DispatchChart';
import HomeHeader from './HomeHeader';
import ShortcutGrid from './ShortcutGrid';

const MIN_HEIGHT_FOR_LEADING_CHART = 780;

// The chart goes last whenever it would push the buttons out of reach.
const HomeContent = ({
  summary: { attentionBatches, dispatchDays, latestDraft },
}) => {
  const { height } = useScaledWindowSize();
  const isChartFirst =
    attentionBatches.length === 0 && height >= MIN_HEIGHT_FOR_LEADING_CHART;

  return (
    <>
      <AttentionBanners batches={attentionBatches} />
      {isChartFirst && <DispatchChart days={dispatchDays} />}
      <ShortcutGrid />
      <ContinueLoadingCard draft={latestDraft} />
      {!isChartFirst && <DispatchChart days={dispatchDays} />}
    </>
  );
};

/** The farm's activity at a glance, and the way into every job. */
const HomeScreen = () => {
  const query = useHomeSummary();
  const summary = query.isError ? undefined : query.data;
  usePasswordPrompt();

  return (
    <ScreenLayout header={<HomeHeader summary={summary} />}>
      <DownloadProgressCard />
      {summary ? (
        <HomeContent summary={summary} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScreenLayout>
  );
};

export default HomeScreen;
