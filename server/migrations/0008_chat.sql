-- Up Migration

-- alias identifies the seeker to the company until an interview exists. last_message_at orders the
-- list, so the creation and each interview also set it.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  company_id uuid NOT NULL REFERENCES companies,
  origin text NOT NULL CHECK (origin IN ('interest', 'interview')),
  alias text NOT NULL,
  last_sequence integer NOT NULL DEFAULT 0,
  blocked_at timestamptz,
  created_at timestamptz NOT NULL,
  last_message_at timestamptz NOT NULL,
  UNIQUE (user_id, company_id),
  UNIQUE (company_id, alias)
);
CREATE INDEX conversations_company_id_index ON conversations (company_id, last_message_at, id);

-- sender_id becomes null when the sender deletes the account.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  sequence integer NOT NULL,
  sender_id uuid REFERENCES users,
  sender_role text NOT NULL CHECK (sender_role IN ('seeker', 'recruiter')),
  client_id uuid NOT NULL,
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (conversation_id, sequence),
  UNIQUE (sender_id, client_id)
);
CREATE INDEX messages_unread_index ON messages (conversation_id, sender_role) WHERE read_at IS NULL;

CREATE TABLE chat_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  reporter_id uuid REFERENCES users,
  reporter_role text NOT NULL CHECK (reporter_role IN ('seeker', 'recruiter')),
  reason text,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
