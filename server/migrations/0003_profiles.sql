-- Up Migration

-- search_key holds name and name_kana in the form that toSearchKey returns.
CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  name text NOT NULL,
  name_kana text COLLATE "C" NOT NULL,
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

CREATE INDEX profiles_name_kana_index ON profiles (name_kana, user_id);

-- Indexes the characters of search_key, which narrows a substring search without an extension.
CREATE INDEX profiles_search_characters_index ON profiles
  USING gin (string_to_array(search_key, NULL)) WITH (fastupdate = off);
