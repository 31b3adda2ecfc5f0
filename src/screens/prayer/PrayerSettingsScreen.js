export { NotFound as PrayerSettingsScreen } from '../../components/ui/NotFound';
