/** Every address in a catalog, in the order of its rows. */
export const ADDRESSES = `SELECT * FROM (
  SELECT url FROM track
  UNION ALL SELECT folder_url || format('%03d.mp3', value) FROM collection, json_each(surahs)
  UNION ALL SELECT url FROM video
  UNION ALL SELECT thumb_url FROM video
  UNION ALL SELECT photo_url FROM speaker
) WHERE url LIKE 'http%'`;
