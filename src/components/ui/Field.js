import { TextInput, View } from 'react-native';
import { scaleText } from '../../utils/platform/access';
import { card, space, TARGET, themedStyles, TYPE, useColors } from '../theme';
import { AlertText, Text } from './Text';

/** @typedef {import('react-native').TextInputProps} TextInputProps */

/** @param {TextInputProps & { invalid?: boolean }} props */
export function Input({ invalid, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      aria-invalid={invalid}
      {...props}
      style={scaleText([styles.input, props.multiline && styles.multiline, invalid && styles.invalid, style], props)}
    />
  );
}

/**
 * An input with its label above, and its error or hint below.
 * @param {TextInputProps & { label: string, hint?: string, error?: string }} props
 */
export function Field({ label, hint, error, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Input aria-label={label} invalid={Boolean(error)} {...props} />
      {error ? <ErrorText>{error}</ErrorText> : <Text variant="caption">{hint ?? '\u00a0'}</Text>}
    </View>
  );
}

/** @param {{ children: string }} props */
export function ErrorText({ children }) {
  return (
    <AlertText variant="caption" color="danger">
      {children}
    </AlertText>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.ink,
    // Unlike text, an input is not mirrored on any platform.
    textAlign: 'right',
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    ...card(colors, colors.outline),
  },
  multiline: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
