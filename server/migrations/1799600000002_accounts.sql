-- The transaction's context. A setting is '' after its transaction has ended.
-- Policies call these as (SELECT ...), which is evaluated once per statement.
CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('kilau.user_id', true), '')::uuid;
CREATE FUNCTION current_business_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('kilau.business_id', true), '')::uuid;
CREATE FUNCTION current_branch_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('kilau.branch_id', true), '')::uuid;
CREATE FUNCTION is_owner() RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
  RETURN coalesce(current_setting('kilau.role', true) = 'owner', false);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- A session holds the token that was last used and its unused successors.
CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  is_used boolean NOT NULL DEFAULT false
);
CREATE INDEX ON refresh_tokens (session_id);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE attempt_counters (
  key_hash text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON attempt_counters (expires_at);

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
ALTER TABLE refresh_tokens ENABLE ROW LEVEL SECURITY;
ALTER TABLE password_resets ENABLE ROW LEVEL SECURITY;
ALTER TABLE attempt_counters ENABLE ROW LEVEL SECURITY;

-- Credentials are looked up before anyone is identified; members have no grant.
GRANT SELECT, INSERT, DELETE
  ON users, sessions, refresh_tokens, password_resets, attempt_counters
  TO kilau_guest;
GRANT UPDATE (password_hash) ON users TO kilau_guest;
GRANT UPDATE (expires_at) ON sessions TO kilau_guest;
GRANT UPDATE (is_used) ON refresh_tokens TO kilau_guest;
GRANT UPDATE (code_hash, expires_at) ON password_resets TO kilau_guest;
GRANT UPDATE (attempt_count) ON attempt_counters TO kilau_guest;
CREATE POLICY guest_access ON users TO kilau_guest USING (true);
CREATE POLICY guest_access ON sessions TO kilau_guest USING (true);
CREATE POLICY guest_access ON refresh_tokens TO kilau_guest USING (true);
CREATE POLICY guest_access ON password_resets TO kilau_guest USING (true);
CREATE POLICY guest_access ON attempt_counters TO kilau_guest USING (true);
