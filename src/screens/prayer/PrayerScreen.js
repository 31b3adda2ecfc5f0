export { NotFound as PrayerScreen } from '../../components/ui/NotFound';
