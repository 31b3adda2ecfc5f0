import { Stepper } from '../../components/ui/Stepper';
import { Preference } from '../me/Preference';

/**
 * @param {Pick<Parameters<typeof Stepper>[0], 'value' | 'range' | 'onChange'> & {
 *   words: { label: string, less: string, more: string, shown: (value: number) => string },
 * }} props
 */
export const LabelledStepper = ({ words, ...props }) => (
  <Preference label={words.label}>
    <Stepper {...props} shown={words.shown(props.value)} lessLabel={words.less} moreLabel={words.more} />
  </Preference>
);
