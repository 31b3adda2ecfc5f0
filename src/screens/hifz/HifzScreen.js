export { NotFound as HifzScreen } from '../../components/ui/NotFound';
