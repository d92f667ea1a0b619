-- Up Migration

-- profile_snapshot and recruiter_note become null when the seeker deletes the account.
CREATE TABLE interviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  exhibit_id uuid NOT NULL REFERENCES exhibits,
  profile_snapshot jsonb,
  candidate_status text NOT NULL DEFAULT 'new'
    CHECK (candidate_status IN ('new', 'shortlisted', 'contacted', 'declined')),
  recruiter_note text,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, exhibit_id)
);
CREATE INDEX interviews_exhibit_id_index ON interviews (exhibit_id, created_at, id);
