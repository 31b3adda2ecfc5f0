import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useStringsOf } from '../../utils/core/hooks/services';
import { reminderStrings } from '../../utils/reminders/strings';
import { LabelledStepper } from './LabelledStepper';

const HOURS = { min: 0, max: 23, step: 1 };
const MINUTES = { min: 0, max: 55, step: 5 };

/** @param {{ title: string, minutes: number, onChange: (minutes: number) => void, onClose: () => void }} props */
export function TimeSheet({ title, minutes, onChange, onClose }) {
  const t = useStringsOf(reminderStrings).time;
  const [hour, minute] = [Math.floor(minutes / 60), minutes % 60];
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        <LabelledStepper words={t.hour} value={hour} range={HOURS} onChange={(to) => onChange(to * 60 + minute)} />
        <LabelledStepper words={t.minute} value={minute} range={MINUTES} onChange={(to) => onChange(hour * 60 + to)} />
      </View>
      <Button label={t.done} onPress={onClose} />
    </Sheet>
  );
}
