export { NotFound as HifzMapScreen } from '../../components/ui/NotFound';
