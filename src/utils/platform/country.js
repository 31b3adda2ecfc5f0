export { getCountry as deviceCountry } from 'react-native-localize';
