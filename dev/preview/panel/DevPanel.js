import { useState, useSyncExternalStore } from 'react';
import BackOfficeSection from './BackOfficeSection';
import DeviceSection from './DeviceSection';
import FaultSection from './FaultSection';
import KnownTagSection from './KnownTagSection';
import LoginSection from './LoginSection';
import ProcessorSection from './ProcessorSection';
import ShareDialog from './ShareDialog';
import TagSection from './TagSection';

const MAX_PRESENTED_TAG_COUNT = 20;

const DevPanel = ({ standIns }) => {
  const { fakeApi, nfcReader, presentedTagIds } = standIns;
  const [isExpanded, setIsExpanded] = useState(false);
  const readerState = useSyncExternalStore(
    nfcReader.subscribe,
    nfcReader.getState,
  );
  const { isScanning } = readerState;

  const handlePresent = tagId => {
    nfcReader.presentTag(tagId);
    const tagIds = presentedTagIds.getValue();
    if (!tagIds.includes(tagId)) {
      presentedTagIds.setValue(
        [tagId, ...tagIds].slice(0, MAX_PRESENTED_TAG_COUNT),
      );
    }
  };

  return (
    <>
      <button
        className={isScanning ? 'panel-toggle listening' : 'panel-toggle'}
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        {isExpanded ? 'Hide dev panel' : 'Dev panel'}
      </button>
      <div className="panel-content">
        <header className="row">
          <img src="/logo.svg" alt="" width="44" height="44" />
          <div className="fill">
            <h1>Cassis dev panel</h1>
            <p className="hint">
              Sign in, register bins, scan them into a batch, then submit it.
            </p>
          </div>
        </header>
        <div className="panel-columns">
          <div>
            <TagSection readerState={readerState} onPresent={handlePresent} />
            <KnownTagSection
              standIns={standIns}
              isScanning={isScanning}
              onPresent={handlePresent}
            />
            <DeviceSection
              standIns={standIns}
              nfcAvailability={readerState.availability}
            />
          </div>
          <div>
            <LoginSection />
            {fakeApi ? (
              <>
                <ProcessorSection fakeApi={fakeApi} />
                <FaultSection fakeApi={fakeApi} />
              </>
            ) : (
              <BackOfficeSection />
            )}
            <button onClick={standIns.eraseAndReload}>
              {fakeApi ? 'Erase the phone and reseed' : 'Erase the phone'}
            </button>
          </div>
        </div>
      </div>
      <ShareDialog sharedText={standIns.sharedText} />
    </>
  );
};

export default DevPanel;
