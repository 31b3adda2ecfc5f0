export { Circle, Path } from 'react-native-svg';
