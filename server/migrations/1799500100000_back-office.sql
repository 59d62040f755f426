-- Up Migration

CREATE TABLE staff_accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and in lower case.
  username text NOT NULL UNIQUE,
  display_name text NOT NULL,
  job_title text NOT NULL DEFAULT '',
  password_hash text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  -- A session is valid only while it carries the current value.
  credential_version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE FUNCTION increment_credential_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.credential_version := OLD.credential_version + 1;
  RETURN NEW;
END;
$$;
CREATE TRIGGER staff_accounts_before_update BEFORE UPDATE ON staff_accounts
  FOR EACH ROW WHEN ((NEW.password_hash, NEW.active) <> (OLD.password_hash, OLD.active))
  EXECUTE FUNCTION increment_credential_version();

-- The columns are those that connect-pg-simple expects.
CREATE TABLE staff_sessions (
  sid text PRIMARY KEY,
  sess json NOT NULL,
  expire timestamptz NOT NULL
);
CREATE INDEX staff_sessions_expire_idx ON staff_sessions (expire);

-- One row for each change, written in the change's transaction.
CREATE TABLE audit_entries (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  occurred_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  -- Null for a server command.
  staff_id uuid REFERENCES staff_accounts,
  staff_name text NOT NULL,
  action text NOT NULL,
  subject text NOT NULL,
  detail text NOT NULL,
  -- The URL path of the subject's page.
  path text NOT NULL,
  -- The idempotency key: a form that is sent again fails here and rolls back.
  form_id uuid UNIQUE
);

-- A refusal stays open until staff resolve it or the device tries again.
CREATE FUNCTION supersede_open_refusals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE operation_results SET resolved_at = NEW.received_at, resolution = 'superseded'
  WHERE farm_id = NEW.farm_id AND entity_id = NEW.entity_id AND action = NEW.action
    AND status <> 'ok' AND resolved_at IS NULL;
  RETURN NEW;
END;
$$;
CREATE TRIGGER operation_results_before_insert BEFORE INSERT ON operation_results
  FOR EACH ROW WHEN (NEW.action = 'submitBatch' OR NEW.reason = 'duplicate_tag')
  EXECUTE FUNCTION supersede_open_refusals();

CREATE INDEX operation_results_open_submit_idx ON operation_results (received_at, farm_id, id)
  WHERE action = 'submitBatch' AND status <> 'ok' AND resolved_at IS NULL;
CREATE INDEX operation_results_open_tag_conflict_idx ON operation_results (received_at, farm_id, id)
  WHERE reason = 'duplicate_tag' AND resolved_at IS NULL;
CREATE INDEX bins_dispatched_idx ON bins (farm_id, batch_id) WHERE status = 'dispatched';

-- Upper case, without accents (U+0300 to U+036F), apostrophes, dashes, spaces, colons and full stops.
-- Letters with a stroke have no decomposition, so they are translated.
CREATE FUNCTION to_search_key(value text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT regexp_replace(
    upper(translate(normalize(value, NFKD), 'ŁłØøĐđ', 'LlOoDd')),
    '[\u0300-\u036F''`\u2018\u2019\u02BC\u2010-\u2015\u2212\s:.-]', '', 'g')
$$;

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX submissions_search_idx ON submissions USING gin (
  to_search_key(fruit_dispatch_number) gin_trgm_ops,
  to_search_key(vehicle_reg) gin_trgm_ops
) WITH (fastupdate = off);
CREATE INDEX submissions_dispatch_key_idx ON submissions (to_search_key(fruit_dispatch_number));
CREATE INDEX operation_results_search_idx ON operation_results USING gin (
  to_search_key(payload ->> 'fruitDispatchNumber') gin_trgm_ops,
  to_search_key(payload ->> 'vehicleReg') gin_trgm_ops
) WITH (fastupdate = off) WHERE action = 'submitBatch' AND status <> 'ok';

-- Down Migration

DROP INDEX submissions_dispatch_key_idx, submissions_search_idx, bins_dispatched_idx,
  operation_results_open_tag_conflict_idx, operation_results_open_submit_idx,
  operation_results_search_idx;
DROP TRIGGER operation_results_before_insert ON operation_results;
DROP TABLE audit_entries, staff_sessions, staff_accounts;
DROP FUNCTION to_search_key, supersede_open_refusals, increment_credential_version;
