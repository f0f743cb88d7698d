/**
 * A released migration: never edit it. Triggers keep readings summed by quarter hour, in metric units. Every zone's
 * midnight falls on a quarter, so the sums hold after travel, and a day costs at most 96 short rows to read.
 */

const quarter = (row: string): string =>
  `substr(${row}.span_from, 1, 14) || printf('%02d', substr(${row}.span_from, 15, 2) / 15 * 15)`;

const quarterEnd = (row: string): string =>
  `substr(${row}.span_from, 1, 14) || printf('%02d', substr(${row}.span_from, 15, 2) / 15 * 15 + 15)`;

const metric = (row: string): string => `CASE ${row}.body->>'unit'
  WHEN 'F' THEN ((${row}.body->>'value') - 32) / 1.8
  WHEN 'lb' THEN (${row}.body->>'value') * 0.45359237
  WHEN 'in' THEN (${row}.body->>'value') * 2.54
  WHEN 'floz' THEN (${row}.body->>'value') * 29.5735295625
  ELSE ${row}.body->>'value' END`;

const sumUp = (condition: string): string => `
  INSERT INTO reading_quarters
  SELECT r.grp, ${quarter('r')}, count(*), sum(${metric('r')}), min(${metric('r')}), max(${metric('r')})
  FROM records r WHERE r.resource = 'health-readings' AND r.deleted = 0 AND ${condition} GROUP BY 1, 2;`;

const recount = (row: string): string => `
  DELETE FROM reading_quarters WHERE kind = ${row}.grp AND quarter = ${quarter(row)};
  ${sumUp(`r.grp = ${row}.grp AND r.span_from >= ${quarter(row)} AND r.span_from < ${quarterEnd(row)}`)}`;

export const READING_ROLLUP = `
  CREATE TABLE reading_quarters (
    kind TEXT NOT NULL,
    quarter TEXT NOT NULL,
    count INTEGER NOT NULL,
    total REAL NOT NULL,
    low REAL NOT NULL,
    high REAL NOT NULL,
    PRIMARY KEY (kind, quarter)
  ) WITHOUT ROWID;
  ${sumUp('true')}
  CREATE TRIGGER reading_added AFTER INSERT ON records WHEN new.resource = 'health-readings' AND new.deleted = 0
  BEGIN
    INSERT INTO reading_quarters
    SELECT new.grp, ${quarter('new')}, 1, value, value, value FROM (SELECT ${metric('new')} AS value) WHERE true
    ON CONFLICT (kind, quarter) DO UPDATE SET
      count = count + 1, total = total + excluded.total, low = min(low, excluded.low), high = max(high, excluded.high);
  END;
  CREATE TRIGGER reading_changed AFTER UPDATE OF body ON records
  WHEN new.resource = 'health-readings' AND new.body <> old.body
  BEGIN ${recount('old')} ${recount('new')} END;
  CREATE TRIGGER reading_removed AFTER DELETE ON records WHEN old.resource = 'health-readings'
  BEGIN ${recount('old')} END;`;
