-- Up Migration

-- date, open_at, close_at and exhibitor_publish_from are in Japan time.
CREATE TABLE fairs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  import_key text UNIQUE,
  format text NOT NULL CHECK (format IN ('general', 'engineer')),
  date date NOT NULL,
  open_at time NOT NULL,
  close_at time NOT NULL,
  venue_name text NOT NULL,
  venue_address text NOT NULL,
  exhibitor_publish_from date NOT NULL,
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'open', 'closed', 'cancelled')),
  CHECK (open_at < close_at)
);
CREATE INDEX fairs_date_index ON fairs (date);

CREATE TABLE seminars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  import_key text UNIQUE,
  fair_id uuid NOT NULL REFERENCES fairs,
  title text NOT NULL,
  start_at timestamptz NOT NULL,
  duration_minutes integer NOT NULL DEFAULT 45 CHECK (duration_minutes > 0),
  room text NOT NULL
);
CREATE INDEX seminars_fair_id_index ON seminars (fair_id);

-- The collation of number lets its index serve a prefix search.
CREATE TABLE reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  fair_id uuid NOT NULL REFERENCES fairs,
  number text COLLATE "C" NOT NULL,
  note text,
  status text NOT NULL CHECK (status IN ('reserved', 'checked_in', 'cancelled')),
  created_at timestamptz NOT NULL,
  checked_in_at timestamptz,
  UNIQUE (user_id, fair_id),
  UNIQUE (fair_id, number),
  CHECK (status <> 'checked_in' OR checked_in_at IS NOT NULL)
);
