-- Up Migration

CREATE TABLE gift_brands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  import_key text UNIQUE,
  name text NOT NULL,
  active boolean NOT NULL DEFAULT true
);

-- brands holds one gift_brands id per unit. A row with confirmed_at is a recorded exit.
CREATE TABLE exit_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  fair_id uuid NOT NULL,
  brands uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  confirmed_at timestamptz,
  confirmed_by uuid REFERENCES users,
  FOREIGN KEY (user_id, fair_id) REFERENCES reservations (user_id, fair_id),
  CHECK ((confirmed_at IS NULL) = (confirmed_by IS NULL))
);
CREATE INDEX exit_requests_fair_id_user_id_index ON exit_requests (fair_id, user_id);

CREATE TABLE gift_redemptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  exit_request_id uuid NOT NULL UNIQUE REFERENCES exit_requests,
  user_id uuid NOT NULL REFERENCES users,
  fair_id uuid NOT NULL REFERENCES fairs,
  units integer NOT NULL CHECK (units > 0),
  brands uuid[] NOT NULL CHECK (cardinality(brands) = units),
  codes text[] NOT NULL DEFAULT '{}',
  status text NOT NULL CHECK (status IN ('pending', 'issued', 'failed')),
  issued_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  issued_at timestamptz
);
CREATE INDEX gift_redemptions_user_id_index ON gift_redemptions (user_id);

-- The inventory that the organizer has bought. redemption_id is null while a code is in stock.
CREATE TABLE gift_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  brand_id uuid NOT NULL REFERENCES gift_brands,
  code text NOT NULL,
  redemption_id uuid REFERENCES gift_redemptions,
  UNIQUE (brand_id, code)
);
