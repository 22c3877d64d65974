type RowName = 'new' | 'old';
type Operator = '+' | '-';

function buildJaapUpdate(row: RowName, operator: Operator): string {
  return `
  INSERT INTO daily_totals (localDate) VALUES (${row}.localDate) ON CONFLICT DO NOTHING;
  UPDATE daily_totals SET
    jaapCount = jaapCount ${operator} ${row}.count,
    malaCount = malaCount ${operator} (${row}.carriedCount % 108 + ${row}.count) / 108,
    completedCount = completedCount ${operator} (${row}.status = 'completed')
  WHERE localDate = ${row}.localDate;
  INSERT INTO mantra_totals (mantraId) VALUES (${row}.mantraId) ON CONFLICT DO NOTHING;
  UPDATE mantra_totals SET jaapCount = jaapCount ${operator} ${row}.count
  WHERE mantraId = ${row}.mantraId;`;
}

function buildPoojaUpdate(row: RowName, operator: Operator): string {
  return `
  INSERT INTO daily_totals (localDate) VALUES (${row}.localDate) ON CONFLICT DO NOTHING;
  UPDATE daily_totals SET
    poojaCount = poojaCount ${operator} 1,
    completedCount = completedCount ${operator} 1
  WHERE localDate = ${row}.localDate;`;
}

/** An update adds before it subtracts, so that it does not split and rejoin a streak. */
function buildTriggers(table: string, buildUpdate: typeof buildJaapUpdate): string {
  const addition = buildUpdate('new', '+');
  const subtraction = buildUpdate('old', '-');
  return `
CREATE TRIGGER ${table}_insert AFTER INSERT ON ${table} BEGIN ${addition} END;
CREATE TRIGGER ${table}_update AFTER UPDATE ON ${table} BEGIN ${addition} ${subtraction} END;
CREATE TRIGGER ${table}_delete AFTER DELETE ON ${table} BEGIN ${subtraction} END;`;
}

/**
 * Triggers derive `daily_totals`, `mantra_totals` and `streaks` from the sessions and completions,
 * so that no statistic reads the whole history. Nothing else writes these three tables.
 */
export const PRACTICE_TOTALS = `
-- The count at which a jaap left unfinished on an earlier day was resumed. Not part of count.
ALTER TABLE jaap_sessions ADD carriedCount INTEGER NOT NULL DEFAULT 0 CHECK (carriedCount >= 0);

CREATE INDEX jaap_sessions_history ON jaap_sessions (localDate, startedAt, id);
CREATE INDEX jaap_sessions_recent ON jaap_sessions (updatedAt);
CREATE INDEX jaap_sessions_resume ON jaap_sessions (mantraId, endedAt IS NULL, startedAt);
CREATE INDEX pooja_completions_history ON pooja_completions (localDate, startedAt, id);

CREATE TABLE daily_totals (
  localDate TEXT PRIMARY KEY,
  jaapCount INTEGER NOT NULL DEFAULT 0,
  malaCount INTEGER NOT NULL DEFAULT 0,
  poojaCount INTEGER NOT NULL DEFAULT 0,
  completedCount INTEGER NOT NULL DEFAULT 0 -- completed jaap sessions and poojas
) STRICT, WITHOUT ROWID;

CREATE TABLE mantra_totals (
  mantraId TEXT PRIMARY KEY,
  jaapCount INTEGER NOT NULL DEFAULT 0
) STRICT, WITHOUT ROWID;

-- One row for each maximal range of consecutive dates whose completedCount is positive.
CREATE TABLE streaks (
  firstDate TEXT NOT NULL,
  lastDate TEXT NOT NULL,
  dayCount INTEGER GENERATED ALWAYS AS (julianday(lastDate) - julianday(firstDate) + 1) STORED
) STRICT;
CREATE INDEX streaks_first_date ON streaks (firstDate);
CREATE INDEX streaks_last_date ON streaks (lastDate);
CREATE INDEX streaks_day_count ON streaks (dayCount);

CREATE TRIGGER streaks_join AFTER UPDATE ON daily_totals
WHEN old.completedCount = 0 AND new.completedCount > 0
BEGIN
  INSERT INTO streaks VALUES (
    coalesce(
      (SELECT firstDate FROM streaks WHERE lastDate = date(new.localDate, '-1 day')),
      new.localDate
    ),
    coalesce(
      (SELECT lastDate FROM streaks WHERE firstDate = date(new.localDate, '+1 day')),
      new.localDate
    )
  );
  DELETE FROM streaks
  WHERE lastDate = date(new.localDate, '-1 day') OR firstDate = date(new.localDate, '+1 day');
END;

CREATE TRIGGER streaks_split AFTER UPDATE ON daily_totals
WHEN old.completedCount > 0 AND new.completedCount = 0
BEGIN
  INSERT INTO streaks SELECT firstDate, date(new.localDate, '-1 day') FROM streaks
  WHERE firstDate < new.localDate AND lastDate >= new.localDate;
  INSERT INTO streaks SELECT date(new.localDate, '+1 day'), lastDate FROM streaks
  WHERE firstDate <= new.localDate AND lastDate > new.localDate;
  DELETE FROM streaks WHERE new.localDate BETWEEN firstDate AND lastDate;
END;
${buildTriggers('jaap_sessions', buildJaapUpdate)}
${buildTriggers('pooja_completions', buildPoojaUpdate)}

-- Backfill. The UPDATE fires streaks_join.
INSERT INTO mantra_totals SELECT mantraId, sum(count) FROM jaap_sessions GROUP BY mantraId;
INSERT INTO daily_totals (localDate)
SELECT localDate FROM jaap_sessions UNION SELECT localDate FROM pooja_completions;
UPDATE daily_totals SET
  (jaapCount, malaCount, completedCount) = (
    SELECT total(count), total(malas), total(status = 'completed') FROM jaap_sessions
    WHERE localDate = daily_totals.localDate
  ),
  poojaCount = (SELECT count(*) FROM pooja_completions WHERE localDate = daily_totals.localDate);
UPDATE daily_totals SET completedCount = completedCount + poojaCount;
`;
