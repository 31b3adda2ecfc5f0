import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../utils/core/hooks/services';
import { takeTap } from '../../utils/core/taps';
import { keepFocus, useFocusReturn } from '../../utils/platform/focus';
import { SHEET_ANIMATION } from '../../utils/platform/shell';
import { column, layout, row, space, themedStyles } from '../theme';
import { IconButton } from './Button';
import { Heading } from './Text';

/**
 * A short task at the bottom edge, open for as long as it is rendered.
 * @param {{
 *   title: string, onClose: () => void, children: import('react').ReactNode, undimmed?: boolean,
 * }} props `undimmed` is for a sheet whose effect shows on the page behind it.
 */
export function Sheet({ title, onClose, children, undimmed }) {
  const styles = useStyles();
  const t = useStrings();
  const { top, bottom } = useSafeAreaInsets();
  const body = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  const shownTitle = useRef(title);
  useEffect(() => {
    // A new title is a new step, which is read from its start.
    if (shownTitle.current !== title) body.current?.scrollTo({ y: 0, animated: false });
    shownTitle.current = title;
  }, [title]);
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={SHEET_ANIMATION}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top + space.xl }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => takeTap(event) && onClose()}
          style={[StyleSheet.absoluteFill, !undimmed && styles.scrim]}
        />
        <View ref={keepFocus} onAccessibilityEscape={onClose} style={styles.sheet}>
          <View style={styles.bar}>
            <Heading style={layout.fill}>{title}</Heading>
            <IconButton icon="close" color="muted" label={t.close} onPress={onClose} />
          </View>
          <ScrollView
            ref={body}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: { ...column, flexShrink: 1, backgroundColor: colors.surface, borderTopWidth: 2, borderColor: colors.ornament },
  bar: { ...row, paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
