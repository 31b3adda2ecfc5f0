export { NotFound as QiblaScreen } from '../../components/ui/NotFound';
