import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStrings } from '../../utils/core/hooks/services';
import { Message } from './Message';
import { Screen } from './Screen';

/**
 * Where a wrong link ends.
 * @param {{ title?: string, help?: string }} props
 */
export function NotFound({ title, help }) {
  const navigation = useAppNavigation();
  const t = useStrings();
  return (
    <Screen title={t.appName}>
      <Message
        icon="link-variant-off"
        title={title ?? t.notFound.title}
        help={help ?? t.notFound.help}
        action={{ label: t.notFound.openIndex, onPress: () => navigation.popTo('Tabs', { screen: 'Index' }) }}
      />
    </Screen>
  );
}
