-- Up Migration

-- The audit trail of reception. scan_id distinguishes a retried request from a second scan.
CREATE TABLE check_in_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  reservation_id uuid NOT NULL REFERENCES reservations,
  action text NOT NULL CHECK (action IN ('scan', 'manual', 'undo')),
  scan_id uuid,
  staff_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (reservation_id, scan_id)
);
