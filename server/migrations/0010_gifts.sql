-- Up Migration

CREATE TABLE gift_brands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  import_key text UNIQUE,
  name text NOT NULL,
  active boolean NOT NULL DEFAULT true
);

-- brands holds one gift_brands id per unit. A row with confirmed_at is a recorded exit.
-- idempotency_key distinguishes a retried confirmation from a second one.
CREATE TABLE exit_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  fair_id uuid NOT NULL,
  brands uuid[] NOT NULL,
  created_at timestamptz NOT NULL,
  confirmed_at timestamptz,
  confirmed_by uuid REFERENCES users,
  idempotency_key uuid,
  FOREIGN KEY (user_id, fair_id) REFERENCES reservations (user_id, fair_id),
  CHECK ((confirmed_at IS NULL) = (confirmed_by IS NULL))
);
CREATE INDEX exit_requests_fair_id_user_id_index ON exit_requests (fair_id, user_id);
CREATE UNIQUE INDEX exit_requests_unconfirmed_index ON exit_requests (fair_id, user_id)
  WHERE confirmed_at IS NULL;

-- pending_reason and out_of_stock_brand_id describe the latest provider call of a pending row.
CREATE TABLE gift_redemptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  exit_request_id uuid NOT NULL UNIQUE REFERENCES exit_requests,
  user_id uuid NOT NULL REFERENCES users,
  fair_id uuid NOT NULL REFERENCES fairs,
  units integer NOT NULL CHECK (units > 0),
  brands uuid[] NOT NULL CHECK (cardinality(brands) = units),
  codes text[] NOT NULL DEFAULT '{}',
  status text NOT NULL CHECK (status IN ('pending', 'issued', 'failed')),
  pending_reason text NOT NULL DEFAULT 'no_response'
    CHECK (pending_reason IN ('no_response', 'timeout', 'out_of_stock', 'provider_error')),
  out_of_stock_brand_id uuid REFERENCES gift_brands,
  issued_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  issued_at timestamptz
);
CREATE INDEX gift_redemptions_user_id_index ON gift_redemptions (user_id);
CREATE INDEX gift_redemptions_fair_id_index ON gift_redemptions (fair_id);
CREATE INDEX gift_redemptions_pending_index ON gift_redemptions (created_at, id)
  WHERE status = 'pending';

-- The inventory that the organizer has bought. redemption_id is null while a code is in stock.
CREATE TABLE gift_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  brand_id uuid NOT NULL REFERENCES gift_brands,
  code text NOT NULL,
  redemption_id uuid REFERENCES gift_redemptions,
  unit_index integer,
  UNIQUE (brand_id, code),
  UNIQUE (redemption_id, unit_index)
);
CREATE INDEX gift_codes_available_index ON gift_codes (brand_id, id) WHERE redemption_id IS NULL;

-- The redemptions to which the inventory must never allocate codes.
CREATE TABLE gift_cancellations (
  redemption_id uuid PRIMARY KEY REFERENCES gift_redemptions
);
