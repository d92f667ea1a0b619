-- Up Migration

-- Running totals, so that the staff's live figures cost the same at any size of fair. Triggers keep
-- them in the transaction of the change. A fair's total is the sum of its shards: each connection
-- writes to the shard of its process id, so concurrent check-ins rarely wait for the same row.
CREATE TABLE attendance_totals (
  fair_id uuid NOT NULL,
  shard integer NOT NULL DEFAULT pg_backend_pid() % 64,
  reserved_count integer NOT NULL DEFAULT 0,
  checked_in_count integer NOT NULL DEFAULT 0,
  exit_count integer NOT NULL DEFAULT 0,
  exited_seeker_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (fair_id, shard)
);

CREATE FUNCTION count_inserted_reservations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO attendance_totals AS totals (fair_id, reserved_count, checked_in_count)
  SELECT fair_id, sum((status <> 'cancelled')::int), sum((status = 'checked_in')::int)
  FROM new_rows GROUP BY fair_id ORDER BY fair_id
  ON CONFLICT (fair_id, shard) DO UPDATE SET
    reserved_count = totals.reserved_count + excluded.reserved_count,
    checked_in_count = totals.checked_in_count + excluded.checked_in_count;
  RETURN NULL;
END
$$;

CREATE FUNCTION count_updated_reservations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO attendance_totals AS totals (fair_id, reserved_count, checked_in_count)
  SELECT fair_id, sum(sign * (status <> 'cancelled')::int), sum(sign * (status = 'checked_in')::int)
  FROM (
    SELECT fair_id, status, 1 AS sign FROM new_rows
    UNION ALL
    SELECT fair_id, status, -1 FROM old_rows
  ) AS changes
  GROUP BY fair_id ORDER BY fair_id
  ON CONFLICT (fair_id, shard) DO UPDATE SET
    reserved_count = totals.reserved_count + excluded.reserved_count,
    checked_in_count = totals.checked_in_count + excluded.checked_in_count;
  RETURN NULL;
END
$$;

-- These run per statement, because cancelling a fair updates all its reservations at once.
CREATE TRIGGER reservations_count_inserted AFTER INSERT ON reservations
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_reservations();
CREATE TRIGGER reservations_count_updated AFTER UPDATE ON reservations
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_updated_reservations();

-- The writer holds the reservation's lock, so no other exit of the seeker is in progress.
CREATE FUNCTION count_exit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.confirmed_at IS NOT NULL THEN RETURN NULL; END IF;
  INSERT INTO attendance_totals AS totals (fair_id, exit_count, exited_seeker_count)
  SELECT NEW.fair_id, 1, (count(*) = 1)::int FROM exit_requests
  WHERE fair_id = NEW.fair_id AND user_id = NEW.user_id AND confirmed_at IS NOT NULL
  ON CONFLICT (fair_id, shard) DO UPDATE SET
    exit_count = totals.exit_count + 1,
    exited_seeker_count = totals.exited_seeker_count + excluded.exited_seeker_count;
  RETURN NULL;
END
$$;

CREATE TRIGGER exit_requests_count AFTER INSERT OR UPDATE OF confirmed_at ON exit_requests
  FOR EACH ROW WHEN (NEW.confirmed_at IS NOT NULL) EXECUTE FUNCTION count_exit();

CREATE TABLE gift_totals (
  fair_id uuid NOT NULL,
  brand_id uuid NOT NULL,
  issued_count integer NOT NULL,
  PRIMARY KEY (fair_id, brand_id)
);

CREATE FUNCTION count_issued_gifts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'issued' THEN RETURN NULL; END IF;
  INSERT INTO gift_totals AS totals (fair_id, brand_id, issued_count)
  SELECT NEW.fair_id, brand_id, count(*) FROM unnest(NEW.brands) AS brand_id
  GROUP BY brand_id ORDER BY brand_id
  ON CONFLICT (fair_id, brand_id) DO UPDATE SET
    issued_count = totals.issued_count + excluded.issued_count;
  RETURN NULL;
END
$$;

CREATE TRIGGER gift_redemptions_count AFTER INSERT OR UPDATE OF status ON gift_redemptions
  FOR EACH ROW WHEN (NEW.status = 'issued') EXECUTE FUNCTION count_issued_gifts();
