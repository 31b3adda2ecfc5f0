export { NotFound as CityScreen } from '../../components/ui/NotFound';
