-- Up Migration

-- search_key holds name and name_kana in the form that toSearchKey returns.
CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  name text NOT NULL,
  name_kana text NOT NULL,
  search_key text NOT NULL,
  birth_year integer NOT NULL,
  prefecture text NOT NULL,
  current_job_type text NOT NULL,
  years_experience integer NOT NULL CHECK (years_experience >= 0),
  desired_job_types text[] NOT NULL,
  desired_areas text[] NOT NULL,
  skills text NOT NULL,
  education text,
  updated_at timestamptz NOT NULL
);
