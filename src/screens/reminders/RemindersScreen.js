export { NotFound as RemindersScreen } from '../../components/ui/NotFound';
