import { centered, layout, RADIUS, row, space, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @typedef {import('./Icon').IconName} IconName */
/** @typedef {import('../theme/tokens').Color} Color */
/** @typedef {{ onPress: () => void } | { to: import('./Touchable').Destination }} Action */

/** Props for the IconButtons that turn a page or a date. Time runs leftwards. */
export const EARLIER = /** @type {const} */ ({ repeats: true, icon: 'chevron-right' });
export const LATER = /** @type {const} */ ({ repeats: true, icon: 'chevron-left' });

const LABEL_COLORS = /** @type {const} */ ({
  filled: 'onAccent',
  outlined: 'accent',
  plain: 'accent',
  danger: 'danger',
});

/**
 * @param {Action & {
 *   label: string, icon?: IconName, kind?: keyof typeof LABEL_COLORS,
 *   disabled?: boolean, grow?: boolean,
 * }} props
 */
export function Button({ label, icon, kind = 'filled', grow, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[kind], grow && styles.grow]}>
      {icon && <Icon name={icon} size={20} color={LABEL_COLORS[kind]} />}
      <Text variant="strong" color={LABEL_COLORS[kind]} center style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** @param {Action & { label: string, icon: IconName, disabled?: boolean, repeats?: boolean, color?: Color }} props */
export function IconButton({ label, icon, color, ...props }) {
  return (
    <Touchable {...props} aria-label={label} style={centered}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    ...row,
    ...centered,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
  },
  filled: { backgroundColor: colors.accent },
  outlined: { borderWidth: 1, borderColor: colors.ornament },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
}));
