const FAULTS_BY_LABEL = {
  Succeed: {},
  'Take 3 seconds': { delayMs: 3000 },
  'Time out after 20 seconds': { delayMs: 20000, failure: { kind: 'timeout' } },
  'Fail with a server error': { failure: { kind: 'http', status: 500 } },
  'Reach a captive portal': { failure: { kind: 'invalidResponse' } },
  'Lose their response': { failure: { kind: 'network', afterCommit: true } },
};

const FaultSection = ({ fakeApi }) => {
  const handleChange = event => {
    const { delayMs = 0, failure = null } = FAULTS_BY_LABEL[event.target.value];
    fakeApi.setDelay(delayMs);
    fakeApi.setFailure(failure);
  };

  return (
    <section aria-label="Fake API">
      <h2>Fake API</h2>
      <label className="row">
        <small>Requests</small>
        <select className="fill" onChange={handleChange}>
          {Object.keys(FAULTS_BY_LABEL).map(label => (
            <option key={label}>{label}</option>
          ))}
        </select>
      </label>
      <button onClick={fakeApi.expireTokens}>
        Expire the session at the next sync
      </button>
    </section>
  );
};

export default FaultSection;
