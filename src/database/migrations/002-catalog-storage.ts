export const CATALOG_STORAGE = `
CREATE TABLE catalog_index (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  json TEXT NOT NULL
) STRICT;
`;
