import { ScrollView } from 'react-native';
import { column } from '../../components/theme';
import { Message } from '../../components/ui/Message';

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
