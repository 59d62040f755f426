import { useSyncExternalStore } from 'react';
import OptionGroup from './OptionGroup';
import { useObservable } from './useObservable';

const NETWORK_OPTIONS = { Online: true, Offline: false };
const NFC_OPTIONS = { On: 'available', Off: 'disabled', Absent: 'unsupported' };

const formatVibration = ({ pulseCount, occurredAt }) =>
  `${pulseCount} ${pulseCount === 1 ? 'pulse' : 'pulses'} at ${new Date(occurredAt).toLocaleTimeString('en-GB')}`;

const DeviceSection = ({ standIns, nfcAvailability }) => {
  const { connectivity, nfcReader } = standIns;
  const isConnected = useSyncExternalStore(
    connectivity.subscribe,
    connectivity.isConnected,
  );
  const vibration = useObservable(standIns.vibration);

  return (
    <section aria-label="Phone">
      <h2>Phone</h2>
      <OptionGroup
        label="Network"
        valuesByLabel={NETWORK_OPTIONS}
        value={isConnected}
        onChange={connectivity.setConnected}
      />
      <OptionGroup
        label="NFC"
        valuesByLabel={NFC_OPTIONS}
        value={nfcAvailability}
        onChange={nfcReader.setAvailability}
      />
      <div className="row">
        <h3 className="fill">Last vibration</h3>
        {vibration ? (
          <span key={vibration.occurredAt} className="vibration">
            {formatVibration(vibration)}
          </span>
        ) : (
          'None yet'
        )}
      </div>
    </section>
  );
};

export default DeviceSection;
