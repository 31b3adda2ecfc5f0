export { NotFound as HifzSettingsScreen } from '../../components/ui/NotFound';
