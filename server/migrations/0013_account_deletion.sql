-- Up Migration

-- A request that was authenticated just before an account's deletion must not store personal data
-- after it. FOR KEY SHARE waits for a deletion in progress, and a later deletion waits for it.
-- The trigger's argument names the column with the user's id. The API answers MG001 with a 401.
CREATE FUNCTION reject_deleted_user() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  user_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF (SELECT deleted_at IS NOT NULL FROM users WHERE id = user_id FOR KEY SHARE) THEN
    RAISE EXCEPTION 'Cannot write to %: user % is deleted', TG_TABLE_NAME, user_id
      USING ERRCODE = 'MG001';
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER profiles_reject_deleted_user BEFORE INSERT ON profiles
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user('user_id');

CREATE TRIGGER reservations_reject_deleted_user BEFORE INSERT ON reservations
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user('user_id');

CREATE TRIGGER reactivations_reject_deleted_user BEFORE UPDATE OF status ON reservations
  FOR EACH ROW WHEN (NEW.status = 'reserved') EXECUTE FUNCTION reject_deleted_user('user_id');

CREATE TRIGGER saved_companies_reject_deleted_user BEFORE INSERT ON saved_companies
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user('user_id');

CREATE TRIGGER interviews_reject_deleted_user BEFORE INSERT ON interviews
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user('user_id');

CREATE TRIGGER messages_reject_deleted_user BEFORE INSERT ON messages
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user('sender_id');

CREATE TRIGGER chat_reports_reject_deleted_user BEFORE INSERT ON chat_reports
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user('reporter_id');

CREATE TRIGGER notification_prefs_reject_deleted_user BEFORE INSERT ON notification_prefs
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user('user_id');

CREATE TRIGGER passkeys_reject_deleted_user BEFORE INSERT ON passkeys
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user('user_id');
