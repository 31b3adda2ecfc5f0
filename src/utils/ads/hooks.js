import { useService } from '../core/hooks/services';
import { createAds } from './service';

export const useAds = () => useService(createAds);
