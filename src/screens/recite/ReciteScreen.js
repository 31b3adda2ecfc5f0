export { NotFound as ReciteScreen } from '../../components/ui/NotFound';
