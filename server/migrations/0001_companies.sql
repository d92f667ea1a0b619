-- Up Migration

-- import_key is the organizer's own identifier of a row in the back-office workbook.
CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  import_key text UNIQUE,
  name text NOT NULL,
  name_kana text NOT NULL,
  industry text NOT NULL,
  hq_prefecture text NOT NULL,
  hq_city text,
  employees integer NOT NULL CHECK (employees >= 0),
  summary text NOT NULL,
  founded_year integer,
  local_site_count integer CHECK (local_site_count >= 0),
  local_employee_percent integer CHECK (local_employee_percent BETWEEN 0 AND 100),
  has_no_relocation boolean NOT NULL DEFAULT false,
  has_return_support boolean NOT NULL DEFAULT false,
  local_ties text
);

-- Salaries are annual yen.
CREATE TABLE job_postings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  import_key text UNIQUE,
  company_id uuid NOT NULL REFERENCES companies,
  title text NOT NULL,
  job_type text NOT NULL,
  prefecture text NOT NULL,
  location text NOT NULL,
  salary_min integer CHECK (salary_min > 0),
  salary_max integer CHECK (salary_max > 0),
  requirements text NOT NULL,
  is_withdrawn boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  CHECK (salary_min <= salary_max)
);
CREATE INDEX job_postings_company_id_index ON job_postings (company_id);
