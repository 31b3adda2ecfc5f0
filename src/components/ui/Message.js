import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '../../utils/core/hooks/services';
import { useSpokenOnPhones } from '../../utils/core/hooks/useSpoken';
import { retry } from '../../utils/platform/instance';
import { centered, space, useColors } from '../theme';
import { Button } from './Button';
import { Star } from './Star';
import { Text } from './Text';

/** A shorter wait shows nothing, rather than a spinner that blinks. */
const NOTICEABLE_MS = 300;

/**
 * An empty or failed state: what happened, and what to do next.
 * @param {{
 *   icon: import('./Icon').IconName, title: string, help: string,
 *   action?: { label: string, onPress: () => void }, inline?: boolean,
 * }} props `inline` is for a parent that scrolls by itself.
 */
export function Message({ icon, title, help, action, inline }) {
  useSpokenOnPhones(title);
  const content = (
    <View style={styles.message}>
      <Star size={68} icon={icon} iconSize={26} />
      <View role="status">
        <Text variant="strong" center>
          {title}
        </Text>
        <Text color="muted" center>
          {help}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
  return inline ? content : <ScrollView contentContainerStyle={styles.fill}>{content}</ScrollView>;
}

/** @param {{ title: string, help: string, onRetry: () => void, inline?: boolean }} props */
export function Failure({ onRetry, ...props }) {
  const action = { label: useStrings().retry, onPress: () => retry(onRetry) };
  return <Message {...props} icon="alert-outline" action={action} />;
}

export function Loading() {
  const { ornament } = useColors();
  const t = useStrings();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.fill}>{isSlow && <ActivityIndicator color={ornament} aria-label={t.loading} />}</View>;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: 'center' },
  message: { ...centered, gap: space.lg, padding: space.xl },
});
