import { useService } from '../../core/hooks/services';
import { createBackup } from './service';

export const useBackup = () => useService(createBackup);
