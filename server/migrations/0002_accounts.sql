-- Up Migration

-- A deleted account keeps its row, with a null email, so that ledger rows keep their foreign key.
-- auth_id is the WebAuthn user handle. The collation of email lets its index serve a prefix search.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('seeker', 'staff', 'recruiter')),
  company_id uuid REFERENCES companies,
  email text COLLATE "C" UNIQUE,
  display_name text,
  language text NOT NULL DEFAULT 'ja' CHECK (language IN ('ja', 'en')),
  created_at timestamptz NOT NULL,
  deactivated_at timestamptz,
  deleted_at timestamptz,
  CHECK ((role = 'recruiter') = (company_id IS NOT NULL)),
  CHECK ((role = 'seeker') = (display_name IS NULL)),
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX users_company_id_index ON users (company_id) WHERE company_id IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The column order and names are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
