import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../utils/hooks/services';
import { usePageFocus } from '../utils/hooks/usePageFocus';
import { pageProps, scrollerProps } from '../utils/platform/access';
import { IconButton } from './Button';
import { Heading, Text } from './Text';
import { column, row, space, themedStyles } from './theme';

/**
 * A page clear of the status bar and notches, with a title bar if it has a title.
 * @param {import('react').PropsWithChildren<{
 *   title?: string, subtitle?: string, onBack?: () => void, actions?: import('react').ReactNode, scrolls?: boolean,
 * }>} props
 */
export function Screen({ title, subtitle, onBack, actions, scrolls, children }) {
  const styles = useStyles();
  const t = useStrings();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { page, heading } = usePageFocus();
  const content = [styles.content, { paddingBottom: bottom + space.lg }];
  return (
    <View
      {...pageProps}
      ref={page}
      onAccessibilityEscape={onBack}
      style={[styles.screen, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}
    >
      {title !== undefined && (
        <View style={[styles.bar, onBack ? styles.ruled : styles.tabTitle]}>
          {onBack && <IconButton icon="arrow-right" label={t.back} onPress={onBack} />}
          <View style={styles.titles}>
            <Heading ref={heading} variant={onBack ? 'title' : 'display'}>
              {title}
            </Heading>
            {subtitle && (
              <Text variant="caption" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
      )}
      {scrolls ? (
        <ScrollView
          {...scrollerProps}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  bar: { ...column, ...row, minHeight: 66, paddingHorizontal: space.xs },
  ruled: { borderBottomWidth: 1, borderColor: colors.line },
  tabTitle: { paddingStart: space.lg, paddingVertical: space.sm },
  titles: { flex: 1 },
  subtitle: { marginTop: -6, marginBottom: 6 },
  content: { ...column, paddingHorizontal: space.lg },
}));
