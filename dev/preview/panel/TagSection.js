import { normalizeTagId } from '../../../src/domain/tagId';
import { generateTagId } from '../../seed/generateTagId';

const IDLE_HINTS = {
  available: 'Tap a purple scan button in the app first.',
  disabled: 'NFC is off. Switch it on under Phone.',
  unsupported: 'This phone has no NFC. Switch it on under Phone.',
};

const TagSection = ({ readerState, onPresent }) => {
  const { availability, isScanning, message } = readerState;

  const handleSubmit = event => {
    event.preventDefault();
    onPresent(normalizeTagId(event.target.elements.tagId.value));
    event.target.reset();
  };

  return (
    <section aria-label="NFC tags">
      <h2>Hold a tag to the phone</h2>
      <p role="status" className={isScanning ? 'notice listening' : 'notice'}>
        <strong>
          {isScanning ? 'The app is listening' : 'The app is not listening'}
        </strong>
        <small className="truncate" title={message}>
          {isScanning ? message : IDLE_HINTS[availability]}
        </small>
      </p>
      <button
        className="primary scan"
        disabled={!isScanning}
        onClick={() => onPresent(generateTagId())}
      >
        Present a new tag
      </button>
      <form className="row" onSubmit={handleSubmit}>
        <input
          className="fill"
          name="tagId"
          aria-label="Tag ID"
          placeholder="Or type one: 04A2B91C5F6E80"
          autoComplete="off"
          pattern="\s*([0-9A-Fa-f]{2}[\s:\-]*){4,10}"
          title="4 to 10 bytes of hex, such as 04A2B91C5F6E80"
          required
        />
        <button disabled={!isScanning}>Present</button>
      </form>
    </section>
  );
};

export default TagSection;
