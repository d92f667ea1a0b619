-- Up Migration

-- A request that was authenticated just before an account's deletion must not store personal data
-- after it. FOR KEY SHARE waits for a deletion in progress, and a later deletion waits for it.
CREATE FUNCTION reject_deleted_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT deleted_at IS NOT NULL FROM users WHERE id = NEW.user_id FOR KEY SHARE) THEN
    RAISE EXCEPTION 'Cannot insert into %: user % is deleted', TG_TABLE_NAME, NEW.user_id;
  END IF;
  RETURN NEW;
END
$$;

-- profiles needs no trigger, because upsertProfile makes the same check.
CREATE TRIGGER reservations_reject_deleted_user BEFORE INSERT ON reservations
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user();
CREATE TRIGGER saved_companies_reject_deleted_user BEFORE INSERT ON saved_companies
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user();
CREATE TRIGGER interviews_reject_deleted_user BEFORE INSERT ON interviews
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user();
CREATE TRIGGER passkeys_reject_deleted_user BEFORE INSERT ON passkeys
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_user();
