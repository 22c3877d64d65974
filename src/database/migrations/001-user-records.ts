/**
 * Columns are named as the record's fields, so a row needs no mapping. Columns ending in `At` are
 * epoch milliseconds. `localDate` is the device's YYYY-MM-DD when the practice began.
 */
export const USER_RECORDS = `
CREATE TABLE samagri_checks (
  poojaId TEXT PRIMARY KEY,
  checkedItemIds TEXT NOT NULL, -- JSON array
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE festival_checks (
  festivalId TEXT NOT NULL,
  year INTEGER NOT NULL,
  checkedItemIds TEXT NOT NULL, -- JSON array
  updatedAt INTEGER NOT NULL,
  PRIMARY KEY (festivalId, year)
) STRICT;

-- An unfinished pooja or havan. The step is stored by id, since an update can reorder the steps.
CREATE TABLE pooja_progress (
  poojaId TEXT PRIMARY KEY,
  stepId TEXT NOT NULL,
  completedStepIds TEXT NOT NULL, -- JSON array
  ahutiCounts TEXT NOT NULL, -- JSON object, by step id
  mainAhutiTarget INTEGER,
  isExperienced INTEGER NOT NULL,
  localDate TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE pooja_completions (
  id TEXT PRIMARY KEY,
  poojaId TEXT NOT NULL,
  stepsCompleted INTEGER NOT NULL,
  ahutiCount INTEGER,
  localDate TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  completedAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE jaap_sessions (
  id TEXT PRIMARY KEY,
  mantraId TEXT NOT NULL,
  goal INTEGER NOT NULL CHECK (goal IN (11, 21, 51, 108, 1008)),
  count INTEGER NOT NULL CHECK (count >= 0),
  malas INTEGER GENERATED ALWAYS AS (count / 108),
  status TEXT NOT NULL CHECK (status IN ('in_progress', 'completed', 'stopped')),
  activeDurationMs INTEGER NOT NULL, -- excludes pauses and time away from the counter
  localDate TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  endedAt INTEGER,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE favourites (
  mantraId TEXT PRIMARY KEY,
  addedAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE bookmarks (
  id TEXT PRIMARY KEY,
  textId TEXT NOT NULL,
  chapter INTEGER NOT NULL,
  verse INTEGER NOT NULL,
  note TEXT NOT NULL CHECK (length(note) <= 500),
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE reading_progress (
  textId TEXT PRIMARY KEY,
  chapter INTEGER NOT NULL,
  verse INTEGER NOT NULL,
  percent REAL NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE chapter_progress (
  textId TEXT NOT NULL,
  chapter INTEGER NOT NULL,
  furthestVerse INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  PRIMARY KEY (textId, chapter)
) STRICT;
`;
