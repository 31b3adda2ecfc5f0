export { NotFound as PrayerMonthScreen } from '../../components/ui/NotFound';
