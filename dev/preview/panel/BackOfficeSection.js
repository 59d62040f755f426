import { SEED_REFERENCE } from '../../seed/reference';

const { username, password } = SEED_REFERENCE.staffAccount;

const BackOfficeSection = () => (
  <section aria-label="Processor">
    <h2>Processor</h2>
    <p className="hint">
      Accept or reject a submitted batch in the back office. Sign in there as{' '}
      <code>{username}</code> with <code>{password}</code>.
    </p>
    <a className="primary" href="/office" target="_blank" rel="noreferrer">
      Open the back office
    </a>
  </section>
);

export default BackOfficeSection;
