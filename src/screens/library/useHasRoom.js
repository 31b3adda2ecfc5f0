import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../utils/platform/access';

const NARROWEST = 280;

/** False where large text on a phone leaves no room for two texts side by side. */
export const useHasRoom = () => useWindowDimensions().width / useFontScale() >= NARROWEST;
