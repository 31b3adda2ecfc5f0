// `weekdays` has a bit for each day from Sunday, and is null for every day. A unique index must not hold `suggestion`
// to one deed: an import's INSERT OR REPLACE would drop a row.
export default `
  ALTER TABLE deed ADD suggestion TEXT CHECK (length(suggestion) BETWEEN 1 AND 40);
  ALTER TABLE deed_plan ADD weekdays INTEGER CHECK (weekdays BETWEEN 1 AND 126);
  ALTER TABLE tasbih_session ADD sequence TEXT CHECK (length(sequence) BETWEEN 1 AND 40)`;
