-- Up Migration

CREATE TABLE farms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  grower_code text NOT NULL UNIQUE,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The last change-feed position issued. Advancing it takes the farm lock.
  changed_at timestamptz(3) NOT NULL DEFAULT 'epoch'
);

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  farm_id uuid NOT NULL REFERENCES farms,
  -- Trimmed and in lower case.
  username text NOT NULL UNIQUE,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('grower', 'harvester', 'logistics')),
  password_hash text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  -- A token is valid only while it carries the current value.
  credential_version integer NOT NULL DEFAULT 1,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX accounts_farm_id_idx ON accounts (farm_id);

CREATE FUNCTION enforce_account_invariants() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.farm_id <> OLD.farm_id THEN
    RAISE EXCEPTION 'accounts.farm_id is immutable' USING ERRCODE = 'check_violation';
  END IF;
  IF (NEW.password_hash, NEW.role, NEW.active) <> (OLD.password_hash, OLD.role, OLD.active) THEN
    NEW.credential_version := OLD.credential_version + 1;
  END IF;
  RETURN NEW;
END;
$$;
CREATE TRIGGER accounts_before_update BEFORE UPDATE ON accounts
  FOR EACH ROW EXECUTE FUNCTION enforce_account_invariants();

CREATE FUNCTION revoke_farm_tokens() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE accounts SET credential_version = credential_version + 1 WHERE farm_id = NEW.id;
  RETURN NULL;
END;
$$;
CREATE TRIGGER farms_after_deactivation AFTER UPDATE OF active ON farms
  FOR EACH ROW WHEN (OLD.active AND NOT NEW.active) EXECUTE FUNCTION revoke_farm_tokens();

CREATE TABLE bin_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  capacity_kg double precision NOT NULL CHECK (capacity_kg > 0),
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX bin_types_name_key ON bin_types (lower(name));

-- Devices choose batch, bin and operation IDs, so those are unique per farm
-- only. A global key would reveal that another farm uses an ID.
CREATE TABLE batches (
  farm_id uuid NOT NULL REFERENCES farms,
  id uuid NOT NULL,
  local_number integer NOT NULL,
  fruit_dispatch_number text NOT NULL,
  haulier_name text NOT NULL,
  vehicle_reg text NOT NULL,
  driver_name text NOT NULL,
  notes text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'submitted', 'accepted', 'rejected')),
  reject_reason text,
  bin_ids uuid[] NOT NULL,
  omitted_bin_ids uuid[] NOT NULL,
  confirmed_by uuid REFERENCES accounts,
  confirmed_by_name text,
  confirmed_at timestamptz(3),
  -- The timeline: [{type, occurredAt, actorName, reason}], in the order applied.
  events jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted boolean NOT NULL,
  field_updated_at jsonb NOT NULL,
  last_deleted_at timestamptz(3),
  last_rejected_at timestamptz(3),
  submission_count integer NOT NULL,
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (farm_id, id)
);
-- The IS NOT NULL predicates here and on bins exclude no row. They keep foreign key checks on the
-- primary key: without statistics for a farm, the planner would scan its whole range in these
-- indexes for every row inserted.
CREATE UNIQUE INDEX batches_local_number_key ON batches (farm_id, local_number)
  WHERE local_number IS NOT NULL;
CREATE INDEX batches_changed_at_idx ON batches (farm_id, changed_at) WHERE changed_at IS NOT NULL;
-- Not unique: one bulk write can move a number between rows. The submit rule enforces uniqueness.
CREATE INDEX batches_open_dispatch_number_idx ON batches (farm_id, fruit_dispatch_number)
  WHERE status IN ('submitted', 'rejected');

CREATE SEQUENCE bin_number_seq;

CREATE TABLE bins (
  farm_id uuid NOT NULL REFERENCES farms,
  id uuid NOT NULL,
  code text COLLATE "C" NOT NULL,
  bin_type_id uuid NOT NULL REFERENCES bin_types,
  tag_a text NOT NULL,
  tag_b text NOT NULL,
  status text NOT NULL CHECK (status IN ('registered', 'inBatch', 'dispatched')),
  batch_id uuid,
  added_to_batch_at timestamptz(3),
  added_to_batch_by_name text,
  notes text NOT NULL,
  -- An account ID, or a staff ID for a bin transferred from another farm.
  created_by text NOT NULL,
  created_by_name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted boolean NOT NULL,
  field_updated_at jsonb NOT NULL,
  last_scanned_at timestamptz(3),
  removed_at_by_batch_id jsonb NOT NULL,
  returned_at timestamptz(3),
  changed_at timestamptz(3) NOT NULL,
  PRIMARY KEY (farm_id, id),
  FOREIGN KEY (farm_id, batch_id) REFERENCES batches,
  CHECK (tag_a <> tag_b),
  CHECK ((status = 'registered') = (batch_id IS NULL))
);
CREATE INDEX bins_changed_at_idx ON bins (farm_id, changed_at) WHERE changed_at IS NOT NULL;
CREATE INDEX bins_batch_id_idx ON bins (farm_id, batch_id) WHERE batch_id IS NOT NULL;
-- A transferred bin has one row on each farm that has held it, all with one code.
CREATE INDEX bins_code_idx ON bins (code);

-- The tags of bins that are not deleted. The key spans both positions and all farms.
CREATE TABLE bin_tags (
  tag_id text COLLATE "C" PRIMARY KEY,
  farm_id uuid NOT NULL,
  bin_id uuid NOT NULL,
  FOREIGN KEY (farm_id, bin_id) REFERENCES bins
);

-- One row for each successful submit. Only omitted_bin_ids and the decision columns ever change.
CREATE TABLE submissions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  farm_id uuid NOT NULL,
  batch_id uuid NOT NULL,
  submission_number integer NOT NULL,
  local_number integer NOT NULL,
  fruit_dispatch_number text COLLATE "C" NOT NULL,
  haulier_name text NOT NULL,
  vehicle_reg text NOT NULL,
  driver_name text NOT NULL,
  notes text NOT NULL,
  confirmed_by uuid NOT NULL REFERENCES accounts,
  confirmed_by_name text NOT NULL,
  confirmed_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  bin_count integer NOT NULL,
  estimated_weight_kg double precision NOT NULL,
  -- Bins scanned for the batch but not in this submission. A late scan adds to it.
  omitted_bin_ids uuid[] NOT NULL DEFAULT '{}',
  status text NOT NULL DEFAULT 'submitted' CHECK (status IN ('submitted', 'accepted', 'rejected')),
  decided_at timestamptz(3),
  decided_by_name text,
  reject_reason text,
  UNIQUE (farm_id, batch_id, submission_number),
  FOREIGN KEY (farm_id, batch_id) REFERENCES batches
);
CREATE INDEX submissions_dispatch_number_idx ON submissions (fruit_dispatch_number);
CREATE INDEX submissions_confirmed_at_idx ON submissions (confirmed_at, id);
CREATE INDEX submissions_decided_at_idx ON submissions (status, decided_at, id);
CREATE INDEX submissions_undecided_idx ON submissions (confirmed_at, id) WHERE status = 'submitted';

-- One row for each bin trip, copied from the bin at the time of the submit.
CREATE TABLE submission_bins (
  submission_id integer NOT NULL REFERENCES submissions,
  line_number smallint NOT NULL,
  bin_id uuid NOT NULL,
  code text COLLATE "C" NOT NULL,
  tag_a text COLLATE "C" NOT NULL,
  tag_b text COLLATE "C" NOT NULL,
  bin_type_name text NOT NULL,
  capacity_kg double precision NOT NULL,
  loaded_at timestamptz(3) NOT NULL,
  loaded_by_name text NOT NULL,
  PRIMARY KEY (submission_id, line_number)
);
CREATE INDEX submission_bins_code_idx ON submission_bins (code);
CREATE INDEX submission_bins_tag_a_idx ON submission_bins (tag_a);
CREATE INDEX submission_bins_tag_b_idx ON submission_bins (tag_b);

CREATE TABLE operation_results (
  farm_id uuid NOT NULL,
  id uuid NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  -- A key of ACTIONS in src/sync/rules/actions.js; null if the operation matched none.
  action text,
  entity_id uuid NOT NULL,
  status text NOT NULL CHECK (status IN ('ok', 'conflict', 'error')),
  received_at timestamptz(3) NOT NULL,
  -- The remaining columns are set for refused operations only.
  reason text,
  message text,
  bin_ids uuid[],
  payload jsonb,
  author_name text,
  resolved_at timestamptz(3),
  resolved_by_name text,
  resolution text,
  PRIMARY KEY (id, farm_id)
);
CREATE INDEX operation_results_refused_submit_idx ON operation_results (received_at)
  WHERE action = 'submitBatch' AND status <> 'ok';
CREATE INDEX operation_results_tag_conflict_idx ON operation_results (received_at)
  WHERE reason = 'duplicate_tag';
CREATE INDEX operation_results_refused_entity_idx ON operation_results (farm_id, entity_id)
  WHERE status <> 'ok';

-- The columns and their order are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, operation_results, submission_bins, submissions, bin_tags, bins, batches,
  bin_types, accounts, farms;
DROP SEQUENCE bin_number_seq;
DROP FUNCTION revoke_farm_tokens, enforce_account_invariants;
