export { NotFound as SimilarScreen } from '../../components/ui/NotFound';
