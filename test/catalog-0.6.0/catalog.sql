-- The catalog of a pack that 0.6.0 made from recordings.json, without its bundled rows. 0.5.0 made the same tables.
CREATE TABLE category (
    id TEXT PRIMARY KEY, section TEXT NOT NULL, parent_id TEXT, name TEXT NOT NULL, note TEXT,
    position INTEGER NOT NULL, item_count INTEGER NOT NULL
  );
CREATE TABLE item (
    doc INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, section TEXT NOT NULL, category_id TEXT NOT NULL,
    title TEXT NOT NULL, lead TEXT, body TEXT NOT NULL, remark TEXT, source TEXT, link TEXT,
    repeat INTEGER, audio_url TEXT, number INTEGER
  );
CREATE TABLE speaker (id TEXT PRIMARY KEY, name TEXT NOT NULL, photo_url TEXT) WITHOUT ROWID;
CREATE TABLE collection (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    speaker_id TEXT NOT NULL REFERENCES speaker,
    title TEXT NOT NULL,
    position INTEGER,
    track_count INTEGER NOT NULL CHECK (track_count > 0),
    folder_url TEXT,
    timings_url TEXT,
    surahs TEXT
  );
CREATE TABLE track (
    id TEXT PRIMARY KEY,
    collection_id TEXT NOT NULL REFERENCES collection,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    search_key TEXT NOT NULL,
    url TEXT NOT NULL,
    surah INTEGER,
    first_ayah INTEGER,
    last_ayah INTEGER,
    item_id TEXT UNIQUE,
    size_bytes INTEGER,
    duration_sec INTEGER
  );
CREATE TABLE paradise_act (
      id TEXT NOT NULL, title TEXT NOT NULL, unit TEXT NOT NULL, reward TEXT NOT NULL,
      per_unit INTEGER NOT NULL, units_required INTEGER NOT NULL, phrases TEXT NOT NULL
    );
CREATE TABLE paradise_evidence (
      act_id TEXT NOT NULL, reference TEXT NOT NULL, grading TEXT NOT NULL, text TEXT NOT NULL
    );
CREATE TABLE video (
    id TEXT PRIMARY KEY,
    section TEXT NOT NULL CHECK (section IN ('teaching', 'advice', 'lesson')),
    title TEXT NOT NULL,
    search_key TEXT NOT NULL,
    speaker TEXT,
    url TEXT NOT NULL,
    thumb_url TEXT,
    duration_sec INTEGER,
    position INTEGER NOT NULL
  );
CREATE TABLE item_index (
    keys TEXT NOT NULL, lengths BLOB NOT NULL, postings BLOB NOT NULL,
    sections TEXT NOT NULL, section_of BLOB NOT NULL, title_lengths BLOB NOT NULL, sizes BLOB NOT NULL
  );
CREATE INDEX item_by_category ON item (category_id, doc);
CREATE INDEX collection_by_kind ON collection (kind, position, id, speaker_id, title, track_count);
CREATE INDEX track_by_collection ON track (collection_id, position);
CREATE INDEX track_by_surah ON track (surah) WHERE surah NOT NULL;
CREATE INDEX video_by_section ON video (section, position);
CREATE TABLE edition (version TEXT NOT NULL, schema TEXT NOT NULL, pack INTEGER NOT NULL);
INSERT INTO speaker VALUES ('speaker:691297d9157e', 'متحدث', NULL);
INSERT INTO speaker VALUES ('speaker:c5d7dbb1f004', 'خطيب', '/media/files/p.png');
INSERT INTO collection VALUES ('sermon:own:c5d7dbb1f004-b3cea220e8c2', 'sermon', 'speaker:c5d7dbb1f004', 'سلسلة', 0, 2, NULL, NULL, NULL);
INSERT INTO collection VALUES ('sermon:own:691297d9157e-a6284d7cc493', 'sermon', 'speaker:691297d9157e', 'خطب ومحاضرات', 1, 1, NULL, NULL, NULL);
INSERT INTO collection VALUES ('sermon:islamhouse:691297d9157e-a6284d7cc493', 'sermon', 'speaker:691297d9157e', 'خطب ومحاضرات', 2, 1, NULL, NULL, NULL);
INSERT INTO track VALUES ('sermon:islamhouse:1-a', 'sermon:islamhouse:691297d9157e-a6284d7cc493', 0, 'خطبة مستوردة', 'خطبهمستورده', 'https://files.test/1.mp3', NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO track VALUES ('sermon:own:a', 'sermon:own:c5d7dbb1f004-b3cea220e8c2', 0, 'الخطبة الأولى', 'الخطبهالاولي', '/media/files/a.mp3', NULL, NULL, NULL, NULL, 900, 60);
INSERT INTO track VALUES ('sermon:own:b', 'sermon:own:c5d7dbb1f004-b3cea220e8c2', 1, 'الخطبة "الثانية"', 'الخطبهالثانيه', '/media/files/b.mp3', NULL, NULL, NULL, NULL, 800, 50);
INSERT INTO track VALUES ('sermon:own:c', 'sermon:own:691297d9157e-a6284d7cc493', 0, '2024', '2024', '/media/files/a.mp3', NULL, NULL, NULL, NULL, 900, 60);
INSERT INTO video VALUES ('video:islamhouse:2-a', 'advice', 'نصيحة مستوردة', 'نصيحهمستورده', NULL, 'https://files.test/2.mp4', 'https://files.test/2.jpg', NULL, 1);
INSERT INTO video VALUES ('video:own:d', 'teaching', 'مقطع المشغّل', 'مقطعالمشغل', 'خطيب', '/media/files/d.mp4', '/media/files/p.png', 5, 0);
INSERT INTO edition VALUES ('4fa7eea3fe1aceb4', '1f12d69ff25c9b7c', 1);
