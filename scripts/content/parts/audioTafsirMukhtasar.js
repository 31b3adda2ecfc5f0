import { surahTafsirPart } from '../audio/surahTafsir.js';

export const part = surahTafsirPart({
  source: 'audio-mukhtasar',
  id: 'tafsir:mukhtasar',
  title: 'المختصر في التفسير',
  position: 2,
});
