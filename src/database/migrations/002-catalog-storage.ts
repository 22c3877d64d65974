/** Copies of the catalog. Nothing here is a user record, so a backup leaves these tables out. */
export const CATALOG_STORAGE = `
CREATE TABLE catalog_index (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  json TEXT NOT NULL
) STRICT;

-- Each entity is stored once, however many downloads include it.
CREATE TABLE stored_entities (
  id TEXT PRIMARY KEY,
  indexItem TEXT NOT NULL, -- JSON, with the stored version; lists the item after a withdrawal
  clipPaths TEXT NOT NULL, -- JSON array
  json TEXT NOT NULL -- of a text, only the outline
) STRICT;

CREATE TABLE stored_chapters (
  textId TEXT NOT NULL REFERENCES stored_entities (id) ON DELETE CASCADE,
  number INTEGER NOT NULL,
  json TEXT NOT NULL,
  PRIMARY KEY (textId, number)
) STRICT;

-- A running download stays 'queued' here, so that it resumes after process death.
CREATE TABLE downloads (
  contentId TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('queued', 'failed', 'done')),
  failure TEXT CHECK (failure IN ('network', 'storage')),
  requestedContent TEXT NOT NULL CHECK (requestedContent IN ('text', 'textAndAudio')),
  savedContent TEXT CHECK (savedContent IN ('text', 'textAndAudio')),
  bytes INTEGER NOT NULL,
  entityIds TEXT NOT NULL, -- JSON array
  pendingClipPaths TEXT NOT NULL -- JSON array
) STRICT;
`;
