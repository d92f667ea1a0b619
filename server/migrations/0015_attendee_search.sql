-- Up Migration

-- The attendee lookup reads one page from an index that is already in order, so it costs the same
-- at any size of fair. Triggers keep sort_name and attendee_search_keys equal to the profile.

-- A copy of profiles.name_kana. It orders the lists without a term.
ALTER TABLE reservations ADD COLUMN sort_name text COLLATE "C";
UPDATE reservations SET sort_name = name_kana FROM profiles
WHERE profiles.user_id = reservations.user_id;

CREATE INDEX reservations_sort_name_index ON reservations (fair_id, sort_name, id);
CREATE INDEX reservations_status_index ON reservations (fair_id, status, sort_name, id);
CREATE INDEX reservations_question_index ON reservations (fair_id, sort_name, id) WHERE note <> '';
DROP INDEX profiles_name_kana_index, profiles_search_characters_index;

-- A term matches a reservation if one of its keys starts with the term. The keys are the address,
-- the number with and without its hyphen, and every suffix of the name and the kana name.
-- previous_key is the reservation's preceding key, which tells a first match from a repeated one.
-- NFKC can lengthen a name past the size of an index entry, so a key ends at a term's maximum length.
CREATE VIEW derived_attendee_search_keys AS
SELECT reservations.id AS reservation_id, fair_id, keys.key, keys.previous_key
FROM reservations
JOIN profiles USING (user_id)
JOIN users ON users.id = user_id
CROSS JOIN LATERAL (
  SELECT key, lag(key, 1, '') OVER (ORDER BY key COLLATE "C") AS previous_key
  FROM (
    VALUES (email), (lower(number)), (lower(replace(number, '-', '')))
    UNION
    SELECT substr(name_key, start, 254)
    FROM unnest(string_to_array(search_key, ' ')) AS name_key,
      generate_series(1, length(name_key)) AS start
  ) AS texts (key)
) AS keys;

CREATE TABLE attendee_search_keys (
  reservation_id uuid NOT NULL REFERENCES reservations,
  fair_id uuid NOT NULL,
  key text COLLATE "C" NOT NULL,
  previous_key text COLLATE "C" NOT NULL
);
INSERT INTO attendee_search_keys SELECT * FROM derived_attendee_search_keys;

ALTER TABLE attendee_search_keys ADD PRIMARY KEY (fair_id, key, reservation_id);
CREATE INDEX attendee_search_keys_reservation_id_index ON attendee_search_keys (reservation_id);

-- FOR SHARE waits for a profile update in progress, whose trigger cannot see this reservation.
CREATE FUNCTION copy_sort_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.sort_name := (SELECT name_kana FROM profiles WHERE user_id = NEW.user_id FOR SHARE);
  RETURN NEW;
END
$$;

CREATE FUNCTION insert_search_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO attendee_search_keys
  SELECT * FROM derived_attendee_search_keys WHERE reservation_id = NEW.id;
  RETURN NULL;
END
$$;

-- Triggers run in the order of their names, so this one follows reservations_reject_deleted_user.
CREATE TRIGGER reservations_sort_name BEFORE INSERT ON reservations
  FOR EACH ROW EXECUTE FUNCTION copy_sort_name();
CREATE TRIGGER reservations_search_keys AFTER INSERT ON reservations
  FOR EACH ROW EXECUTE FUNCTION insert_search_keys();

-- For a deleted profile, NEW is null and the view has no rows.
CREATE FUNCTION reindex_attendee() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  reservation_ids uuid[] := ARRAY(SELECT id FROM reservations WHERE user_id = OLD.user_id);
BEGIN
  UPDATE reservations SET sort_name = NEW.name_kana WHERE id = ANY (reservation_ids);
  DELETE FROM attendee_search_keys WHERE reservation_id = ANY (reservation_ids);
  INSERT INTO attendee_search_keys
  SELECT * FROM derived_attendee_search_keys WHERE reservation_id = ANY (reservation_ids);
  RETURN NULL;
END
$$;

CREATE TRIGGER profiles_reindex_renamed AFTER UPDATE ON profiles
  FOR EACH ROW WHEN ((OLD.search_key, OLD.name_kana) <> (NEW.search_key, NEW.name_kana))
  EXECUTE FUNCTION reindex_attendee();
CREATE TRIGGER profiles_reindex_deleted AFTER DELETE ON profiles
  FOR EACH ROW EXECUTE FUNCTION reindex_attendee();
