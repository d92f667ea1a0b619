-- Up Migration

-- Counts a fair's visible exhibits without reading the table.
CREATE INDEX exhibits_published_index ON exhibits (fair_id, published_at) WHERE NOT is_withdrawn;
