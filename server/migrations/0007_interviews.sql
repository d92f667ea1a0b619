-- Up Migration

-- search_key holds the snapshot's name, kana name and skills in the form that toSearchKey returns.
-- profile_snapshot, search_key and recruiter_note become null when the seeker deletes the account.
CREATE TABLE interviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  exhibit_id uuid NOT NULL REFERENCES exhibits,
  profile_snapshot jsonb,
  search_key text,
  candidate_status text NOT NULL DEFAULT 'new'
    CHECK (candidate_status IN ('new', 'shortlisted', 'contacted', 'declined')),
  recruiter_note text,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, exhibit_id),
  CHECK (profile_snapshot IS NOT NULL OR (search_key IS NULL AND recruiter_note IS NULL))
);
CREATE INDEX interviews_exhibit_id_index ON interviews (exhibit_id, created_at, id);
