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
  push_platform text CHECK (push_platform IN ('ios', 'android')),
  push_session_id uuid UNIQUE REFERENCES sessions
);

-- A push token ends with the session that registered it: by sign-out, expiry or deactivation.
CREATE FUNCTION unregister_push_token() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notification_prefs SET push_token = NULL, push_platform = NULL, push_session_id = NULL
  WHERE push_session_id = OLD.id;
  RETURN OLD;
END
$$;

CREATE TRIGGER sessions_unregister_push_token BEFORE DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION unregister_push_token();

-- deduplication_key makes a notification unique across restarts and processes.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  fair_id uuid NOT NULL REFERENCES fairs,
  kind text NOT NULL CHECK (
    kind IN ('fair_announced', 'fair_cancelled', 'exhibitors_published', 'fair_tomorrow', 'fair_today')
  ),
  deduplication_key text NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (user_id, deduplication_key)
);
