import { useService } from '../../core/hooks/services';
import { createUpdates } from './service';

export const useUpdates = () => useService(createUpdates);
