-- Up Migration

CREATE TABLE point_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL,
  fair_id uuid NOT NULL,
  reason text NOT NULL CHECK (
    reason IN ('reserved_attendance', 'interview', 'redemption', 'expiration', 'void', 'reversal')
  ),
  amount integer NOT NULL CHECK (amount <> 0),
  ref_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, fair_id) REFERENCES reservations (user_id, fair_id)
);
CREATE INDEX point_entries_user_id_fair_id_index ON point_entries (user_id, fair_id);

-- The only write to the ledger. It locks the reservation row until the transaction ends.
CREATE FUNCTION append_point_entry(
  entry_user_id uuid,
  entry_fair_id uuid,
  entry_reason text,
  entry_amount integer,
  entry_ref_id uuid,
  entry_created_at timestamptz
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO point_entries (user_id, fair_id, reason, amount, ref_id, created_at)
  SELECT user_id, fair_id, entry_reason, entry_amount, entry_ref_id, entry_created_at
  FROM reservations WHERE user_id = entry_user_id AND fair_id = entry_fair_id FOR UPDATE;
  IF NOT FOUND THEN
    RAISE EXCEPTION 'User % has no reservation for fair %', entry_user_id, entry_fair_id;
  END IF;
END
$$;

CREATE FUNCTION reject_point_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'point_entries is append-only: % is not allowed', TG_OP;
END
$$;

CREATE TRIGGER point_entries_append_only BEFORE UPDATE OR DELETE ON point_entries
  FOR EACH ROW EXECUTE FUNCTION reject_point_entry_change();
