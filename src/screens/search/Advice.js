import { ScrollView } from 'react-native';
import { Message } from '../../components/Message';
import { column } from '../../components/theme';

/**
 * A message near the top, where the keyboard cannot cover it.
 * @param {{ title: string, help: string }} props
 */
export function Advice(props) {
  return (
    <ScrollView contentContainerStyle={column}>
      <Message inline icon="magnify" {...props} />
    </ScrollView>
  );
}
