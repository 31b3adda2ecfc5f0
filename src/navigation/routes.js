import { audio } from '../utils/audio/feature';
import { bookmarks } from '../utils/bookmarks/feature';
import { deeds } from '../utils/deeds/feature';
import { downloads } from '../utils/downloads/feature';
import { favourites } from '../utils/favourites/feature';
import { garden } from '../utils/garden/feature';
import { hifz } from '../utils/hifz/feature';
import { khatmah } from '../utils/khatmah/feature';
import { library } from '../utils/library/feature';
import { quiz } from '../utils/quiz/feature';
import { quran } from '../utils/quran/feature';
import { reminders } from '../utils/reminders/feature';
import { search } from '../utils/search/feature';
import { packs } from '../utils/storage/packs/feature';
import { tasbih } from '../utils/tasbih/feature';

/** @typedef {import('../components/ui/Icon').IconName} IconName */
/**
 * @typedef {object} Route
 * @property {string} link
 * @property {() => import('react').ComponentType<any>} screen Its code first runs when it is opened.
 * @property {import('../utils/services').Feature} [feature] What it does at launch, in a backup and in clearing.
 */

/**
 * Watch is not drawn ahead of its use, since that would ask publishers for its pictures.
 * @type {Record<keyof TabRoutes, Route & {
 *   title: 'home' | 'quran' | 'listen' | 'watch' | 'me', icons: IconName[], isDrawnAhead?: boolean,
 * }>}
 */
export const TABS = {
  Home: {
    link: '',
    title: 'home',
    icons: ['home-outline', 'home'],
    screen: () => require('../screens/home/HomeScreen').HomeScreen,
  },
  Index: {
    link: 'quran',
    title: 'quran',
    icons: ['book-open-page-variant-outline', 'book-open-page-variant'],
    screen: () => require('../screens/quran/IndexScreen').IndexScreen,
    isDrawnAhead: true,
  },
  Listen: {
    link: 'listen',
    title: 'listen',
    icons: ['headphones', 'headphones'],
    screen: () => require('../screens/listen/ListenScreen').ListenScreen,
    isDrawnAhead: true,
  },
  Watch: {
    link: 'watch',
    title: 'watch',
    icons: ['play-box-outline', 'play-box'],
    screen: () => require('../screens/video/WatchScreen').WatchScreen,
  },
  Me: {
    link: 'me',
    title: 'me',
    icons: ['account-outline', 'account'],
    screen: () => require('../screens/me/MeScreen').MeScreen,
    isDrawnAhead: true,
  },
};

/**
 * The screens that open above the tabs. Features act in this order: the player stops before its downloads are cleared.
 * @type {Record<Exclude<keyof Routes, 'Tabs'>, Route>}
 */
export const SCREENS = {
  Reader: {
    link: 'quran/:surah/:ayah?',
    screen: () => require('../screens/reader/ReaderScreen').ReaderScreen,
    feature: quran,
  },
  Page: { link: 'page/:page', screen: () => require('../screens/page/PageScreen').PageScreen },
  Tafsir: { link: 'tafsir/:surah/:ayah?', screen: () => require('../screens/tafsir/TafsirScreen').TafsirScreen },
  Root: { link: 'root/:root', screen: () => require('../screens/study/RootScreen').RootScreen },
  Quoting: { link: 'quoting/:surah/:ayah', screen: () => require('../screens/study/QuotingScreen').QuotingScreen },
  Bookmarks: {
    link: 'bookmarks',
    screen: () => require('../screens/bookmarks/BookmarksScreen').BookmarksScreen,
    feature: bookmarks,
  },
  Library: {
    link: 'library/:section',
    screen: () => require('../screens/library/LibraryScreen').LibraryScreen,
    feature: library,
  },
  LibraryItem: { link: 'library/:section/:id', screen: () => require('../screens/library/ItemScreen').ItemScreen },
  Favourites: {
    link: 'favourites',
    screen: () => require('../screens/favourites/FavouritesScreen').FavouritesScreen,
    feature: favourites,
  },
  Search: { link: 'search', screen: () => require('../screens/search/SearchScreen').SearchScreen, feature: search },
  Speaker: { link: 'listen/speaker/:id', screen: () => require('../screens/listen/SpeakerScreen').SpeakerScreen },
  Collection: { link: 'listen/:id', screen: () => require('../screens/listen/CollectionScreen').CollectionScreen },
  Player: { link: 'player', screen: () => require('../screens/player/PlayerScreen').PlayerScreen, feature: audio },
  Downloads: {
    link: 'downloads',
    screen: () => require('../screens/downloads/DownloadsScreen').DownloadsScreen,
    feature: downloads,
  },
  Video: { link: 'watch/:id', screen: () => require('../screens/video/VideoScreen').VideoScreen },
  VideoSeries: { link: 'watch/series/:id', screen: () => require('../screens/video/SeriesScreen').SeriesScreen },
  Tasbih: { link: 'tasbih', screen: () => require('../screens/tasbih/TasbihScreen').TasbihScreen, feature: tasbih },
  TasbihHistory: {
    link: 'tasbih/history',
    screen: () => require('../screens/tasbih/TasbihHistoryScreen').TasbihHistoryScreen,
  },
  Deeds: { link: 'deeds', screen: () => require('../screens/deeds/DeedsScreen').DeedsScreen, feature: deeds },
  ManageDeeds: { link: 'deeds/manage', screen: () => require('../screens/deeds/ManageDeedsScreen').ManageDeedsScreen },
  Paradise: {
    link: 'paradise',
    screen: () => require('../screens/garden/ParadiseScreen').ParadiseScreen,
    feature: garden,
  },
  ParadiseLog: { link: 'paradise/log', screen: () => require('../screens/garden/ParadiseLogScreen').ParadiseLogScreen },
  Quiz: { link: 'quiz', screen: () => require('../screens/quiz/QuizScreen').QuizScreen, feature: quiz },
  QuizHistory: { link: 'quiz/history', screen: () => require('../screens/quiz/HistoryScreen').HistoryScreen },
  QuizAttempt: { link: 'quiz/history/:id', screen: () => require('../screens/quiz/AttemptScreen').AttemptScreen },
  Khatmah: {
    link: 'khatmah',
    screen: () => require('../screens/khatmah/KhatmahScreen').KhatmahScreen,
    feature: khatmah,
  },
  KhatmahHistory: { link: 'khatmah/history', screen: () => require('../screens/khatmah/HistoryScreen').HistoryScreen },
  Calendar: { link: 'calendar', screen: () => require('../screens/calendar/CalendarScreen').CalendarScreen },
  Prayer: { link: 'prayer', screen: () => require('../screens/prayer/PrayerScreen').PrayerScreen },
  PrayerMonth: { link: 'prayer/month', screen: () => require('../screens/prayer/PrayerMonthScreen').PrayerMonthScreen },
  PrayerSettings: {
    link: 'prayer/settings',
    screen: () => require('../screens/prayer/PrayerSettingsScreen').PrayerSettingsScreen,
  },
  City: { link: 'prayer/city', screen: () => require('../screens/prayer/CityScreen').CityScreen },
  Qibla: { link: 'qibla', screen: () => require('../screens/prayer/QiblaScreen').QiblaScreen },
  Reminders: {
    link: 'reminders',
    screen: () => require('../screens/reminders/RemindersScreen').RemindersScreen,
    feature: reminders,
  },
  Hifz: { link: 'hifz', screen: () => require('../screens/hifz/HifzScreen').HifzScreen, feature: hifz },
  HifzMap: { link: 'hifz/map', screen: () => require('../screens/hifz/HifzMapScreen').HifzMapScreen },
  HifzSettings: {
    link: 'hifz/settings',
    screen: () => require('../screens/hifz/HifzSettingsScreen').HifzSettingsScreen,
  },
  Recite: { link: 'hifz/page/:page', screen: () => require('../screens/recite/ReciteScreen').ReciteScreen },
  Similar: { link: 'similar/:surah/:ayah', screen: () => require('../screens/similar/SimilarScreen').SimilarScreen },
  Backup: { link: 'backup', screen: () => require('../screens/backup/BackupScreen').BackupScreen },
  Privacy: { link: 'privacy', screen: () => require('../screens/privacy/PrivacyScreen').PrivacyScreen },
  Sources: { link: 'sources', screen: () => require('../screens/me/SourcesScreen').SourcesScreen, feature: packs },
  NotFound: { link: '*', screen: () => require('../components/ui/NotFound').NotFound },
};

export const FEATURES = Object.values(SCREENS).flatMap(({ feature }) => feature ?? []);

/** @typedef {Record<'Home' | 'Index' | 'Listen' | 'Watch' | 'Me', undefined>} TabRoutes */

/**
 * What each screen takes. A link's parameters arrive as text that nothing has checked.
 * @typedef {object} Routes
 * @property {import('@react-navigation/native').NavigatorScreenParams<TabRoutes>} Tabs
 * @property {{ section: string, category?: string, filtering?: string }} Library
 * @property {{ section: string, id: string, reading?: string, match?: string }} LibraryItem Only `reading` moves the
 *   book's place. `match` has words to mark.
 * @property {{ surah: string, ayah?: string, visit?: string }} Reader
 * @property {{ page: string, ayah?: string, visit?: string }} Page `ayah` is an id, such as "2:255".
 * @property {{ surah: string, ayah?: string, work?: string, match?: string }} Tafsir
 * @property {{ root: string }} Root A root, or a word that has it.
 * @property {{ surah: string, ayah: string }} Quoting
 * @property {{ q?: string } | undefined} Search
 * @property {{ id: string }} Speaker
 * @property {{ id: string }} Collection
 * @property {{ id: string }} QuizAttempt
 * @property {{ id: string }} Video
 * @property {{ id: string }} VideoSeries
 * @property {undefined} Bookmarks
 * @property {undefined} Favourites
 * @property {undefined} Player
 * @property {undefined} Downloads
 * @property {undefined} Tasbih
 * @property {undefined} TasbihHistory
 * @property {undefined} Deeds
 * @property {undefined} ManageDeeds
 * @property {undefined} Paradise
 * @property {undefined} ParadiseLog
 * @property {{ pages?: string, scope?: string } | undefined} Quiz
 * @property {undefined} QuizHistory
 * @property {undefined} Khatmah
 * @property {undefined} KhatmahHistory
 * @property {undefined} Calendar
 * @property {{ city?: string } | undefined} Prayer
 * @property {{ city?: string } | undefined} PrayerMonth
 * @property {undefined} PrayerSettings
 * @property {undefined} City
 * @property {{ city?: string } | undefined} Qibla
 * @property {undefined} Reminders
 * @property {undefined} Hifz
 * @property {undefined} HifzMap
 * @property {undefined} HifzSettings
 * @property {{ page: string, from?: string, to?: string, mode?: string }} Recite
 * @property {{ surah: string, ayah: string }} Similar
 * @property {undefined} Backup
 * @property {undefined} Privacy
 * @property {undefined} Sources
 * @property {undefined} NotFound
 */
