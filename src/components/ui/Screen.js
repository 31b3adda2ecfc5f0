import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFootInset } from '../../utils/audio/hooks/useFootInset';
import { useStrings } from '../../utils/core/hooks/services';
import { usePageFocus } from '../../utils/core/hooks/usePageFocus';
import { pageProps, scrollerProps } from '../../utils/platform/access';
import { MiniPlayer } from '../audio/MiniPlayer';
import { column, layout, row, ruled, space, themedStyles } from '../theme';
import { IconButton } from './Button';
import { Loaded } from './Loaded';
import { NoticeBar } from './NoticeBar';
import { Heading, Text } from './Text';

/** @typedef {import('react').ReactNode} ReactNode */

/**
 * A page clear of the status bar and notches, with a title bar if it has a title. Its foot holds the notices, then its
 * own `footer`, which so never moves for one, then the mini-player.
 * @template T
 * @param {{
 *   title?: string, subtitle?: string, onBack?: (() => void) | null, actions?: ReactNode, scrolls?: boolean,
 *   footer?: ReactNode, isPlayer?: boolean,
 * } & ({ query?: undefined, children?: ReactNode } | Parameters<typeof Loaded<T>>[0])} props Above the tabs, a title
 *   bar goes back unless `onBack` says otherwise. With a `query`, the children are drawn as `Loaded` draws them.
 */
export function Screen({ title, subtitle, onBack: ownBack, actions, scrolls, footer, isPlayer, ...body }) {
  const styles = useStyles();
  const t = useStrings();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { page, heading } = usePageFocus();
  const navigation = use(NavigationContext);
  const navigator = navigation?.getState().type;
  const usualBack = navigator === 'stack' && title !== undefined ? navigation?.goBack : undefined;
  const onBack = ownBack === null ? undefined : (ownBack ?? usualBack);
  const children = body.query ? <Loaded {...body} inline={scrolls} /> : body.children;
  const content = [layout.gutters, { paddingBottom: bottom + space.lg }];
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
          <View style={layout.fill}>
            <Heading ref={heading} variant={onBack ? 'title' : 'display'}>
              {title}
            </Heading>
            {subtitle && (
              <Text variant="caption" maxFontSizeMultiplier={1.4} style={styles.subtitle}>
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
      {navigator && <Foot isAboveTabs={navigator === 'tab'} footer={footer} isPlayer={isPlayer} />}
    </View>
  );
}

/** @param {{ isAboveTabs: boolean, footer: ReactNode, isPlayer?: boolean }} props */
function Foot({ isAboveTabs, footer, isPlayer }) {
  const { bottom } = useSafeAreaInsets();
  const inset = useFootInset();
  return (
    <>
      <NoticeBar bottomInset={isAboveTabs || footer ? 0 : isPlayer ? bottom : inset} />
      {footer}
      {!isAboveTabs && !isPlayer && <MiniPlayer />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  bar: { ...column, ...row, minHeight: 66, paddingHorizontal: space.xs },
  ruled: ruled(colors),
  tabTitle: { paddingStart: space.lg, paddingVertical: space.sm },
  subtitle: { marginTop: -6, marginBottom: 6 },
}));
