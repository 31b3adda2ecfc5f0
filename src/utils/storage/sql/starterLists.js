// Publishing and the app both add sermons and videos to the starter lists, and then run this so that none is there twice.

/** @param {'track' | 'video'} table */
function dropRepeats(table) {
  const from = (/** @type {string} */ origin) =>
    `FROM ${table} WHERE id GLOB '${table === 'track' ? 'sermon' : 'video'}:${origin}:*'`;
  const titleAndSpeaker = "substr(search_key, 1, instr(search_key, '|'))";
  // The starter row replaces an imported one, so that users' places and favourites still apply. The operator's
  // own copy has another address, and is known only by a title and a speaker that name one item.
  return `
    DELETE ${from('islamhouse')} AND (
      url IN (SELECT url ${from('starter')}) OR replace(id, ':islamhouse:', ':starter:') IN (SELECT id FROM ${table}));
    DELETE FROM ${table} WHERE id IN (
      SELECT id ${from('starter')} AND ${titleAndSpeaker} IN (SELECT ${titleAndSpeaker} ${from('own')})
      GROUP BY ${titleAndSpeaker} HAVING count(*) = 1)`;
}

// IslamHouse gives a speaker's name in full, and the starter lists often do not. A file that both have shows who he is.
const JOIN_SPEAKERS = `
  WITH sermon AS MATERIALIZED (
    SELECT t.id, url, speaker_id FROM track t JOIN collection c ON c.id = collection_id WHERE kind = 'sermon'
  ), same AS (
    SELECT imported.speaker_id AS long, min(starter.speaker_id) AS short
    FROM sermon imported JOIN sermon starter USING (url)
    WHERE imported.id GLOB 'sermon:islamhouse:*' AND starter.id GLOB 'sermon:starter:*'
    GROUP BY long HAVING count(DISTINCT starter.speaker_id) = 1
  )
  UPDATE collection SET speaker_id = short FROM same WHERE speaker_id = long AND id GLOB 'sermon:islamhouse:*'`;

export const JOIN_WITH_STARTER_LISTS = `
  ${JOIN_SPEAKERS};
  ${dropRepeats('track')};
  ${dropRepeats('video')};
  DELETE FROM collection WHERE kind = 'sermon' AND id NOT IN (SELECT collection_id FROM track);
  DELETE FROM speaker WHERE id NOT IN (SELECT speaker_id FROM collection);
  UPDATE collection SET track_count = (SELECT count(*) FROM track WHERE collection_id = collection.id) WHERE kind = 'sermon'`;
