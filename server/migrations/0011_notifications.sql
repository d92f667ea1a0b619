-- Up Migration

-- A user without a row has every category switched on.
CREATE TABLE notification_prefs (
  user_id uuid PRIMARY KEY REFERENCES users,
  announcements boolean NOT NULL DEFAULT true,
  publishing boolean NOT NULL DEFAULT true,
  reminders boolean NOT NULL DEFAULT true,
  messages boolean NOT NULL DEFAULT true,
  points boolean NOT NULL DEFAULT true,
  push_token text UNIQUE,
  push_session_id uuid REFERENCES sessions ON DELETE SET NULL
);

-- deduplication_key makes a scheduled notification unique across restarts and processes.
CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  fair_id uuid NOT NULL REFERENCES fairs,
  kind text NOT NULL,
  deduplication_key text NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (user_id, deduplication_key)
);
