import { ScreenLayout } from '../../components';
import { useHomeSummary } from '../../hooks/batchHooks';
import DownloadProgressCard from '../common/DownloadProgressCard';
import QueryPlaceholder from '../common/QueryPlaceholder';
import { usePasswordPrompt } from '../SignIn/usePasswordPrompt';
import AttentionBanners from './AttentionBanners';
import ContinueLoadingCard from './ContinueLoadingCard';
import DispatchChart from './DispatchChart';
import HomeHeader from './HomeHeader';
import ShortcutGrid from './ShortcutGrid';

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

// A banner takes the chart's position, so the buttons stay in reach without scrolling.
const HomeContent = ({
  summary: { attentionBatches, dispatchDays, latestDraft },
}) => {
  const hasBanners = attentionBatches.length > 0;

  return (
    <>
      {hasBanners ? (
        <AttentionBanners batches={attentionBatches} />
      ) : (
        <DispatchChart days={dispatchDays} />
      )}
      <ShortcutGrid />
      <ContinueLoadingCard draft={latestDraft} />
      {hasBanners && <DispatchChart days={dispatchDays} />}
    </>
  );
};

export default HomeScreen;
