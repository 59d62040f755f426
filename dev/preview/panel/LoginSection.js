import { useState } from 'react';
import { HARVEST_FARM, SEED_REFERENCE } from '../../seed/reference';

const { farms, accounts } = SEED_REFERENCE;

// The panel runs in the phone's frame, so `document` is the app's document.
const fillInput = (selector, text) => {
  const input = document.querySelector(selector);
  if (input) {
    // Unlike assigning `value`, this is not hidden from React's `onChange`.
    input.setRangeText(text, 0, input.value.length);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }
  return input !== null;
};

const LoginSection = () => {
  const [hint, setHint] = useState('Click one to fill in the sign-in form.');

  const handleFill = ({ username, password }) => {
    fillInput('input[autocomplete="username"]', username);
    const isFilled = fillInput('input[autocomplete$="password"]', password);
    setHint(
      isFilled
        ? 'Filled in. Now tap Sign in.'
        : 'Sign out and go online first, then click again.',
    );
  };

  return (
    <section className="logins" aria-label="Test logins">
      <div>
        <h2>Test logins</h2>
        <small role="status">{hint}</small>
      </div>
      {farms.map(farm => (
        <div key={farm.id} className="list">
          <h3>
            {farm.name} ·{' '}
            {farm.id === HARVEST_FARM.id ? 'mid-harvest' : 'starts empty'}
          </h3>
          {accounts
            .filter(account => account.farmId === farm.id)
            .map(account => (
              <button
                key={account.id}
                className="row list-button"
                onClick={() => handleFill(account)}
              >
                {account.username}
                <small className="fill">{account.role}</small>
                <code>{account.password}</code>
              </button>
            ))}
        </div>
      ))}
    </section>
  );
};

export default LoginSection;
