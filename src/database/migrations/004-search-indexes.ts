/** Derived from the catalog, so a backup leaves these tables out. No query is ever stored. */
export const SEARCH_INDEXES = `
CREATE TABLE search_indexes (
  source TEXT PRIMARY KEY CHECK (source IN ('host', 'device')),
  formatVersion INTEGER NOT NULL,
  revision TEXT NOT NULL -- identifies the indexed content
) STRICT;

CREATE TABLE search_index_chunks (
  source TEXT NOT NULL REFERENCES search_indexes (source) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (source, position)
) STRICT;
`;
