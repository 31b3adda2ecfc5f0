import { surahTafsirPart } from '../audio/surahTafsir.js';

export const part = surahTafsirPart({ source: 'audio-saadi', id: 'tafsir:saadi', title: 'تفسير السعدي', position: 1 });
