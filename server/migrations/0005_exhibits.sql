-- Up Migration

CREATE TABLE exhibits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  fair_id uuid NOT NULL REFERENCES fairs,
  company_id uuid NOT NULL REFERENCES companies,
  booth_no text NOT NULL,
  published_at timestamptz,
  is_withdrawn boolean NOT NULL DEFAULT false,
  UNIQUE (fair_id, company_id)
);
CREATE INDEX exhibits_company_id_index ON exhibits (company_id);

CREATE TABLE saved_companies (
  user_id uuid NOT NULL REFERENCES users,
  company_id uuid NOT NULL REFERENCES companies,
  note text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, company_id)
);
