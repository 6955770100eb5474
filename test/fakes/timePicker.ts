import type { TimeFieldProps, TimePickerService } from '@/services/timePicker';

/** Draws the app's button; pressing it picks `nextTime`. */
export class FakeTimePicker implements TimePickerService {
  nextTime = '07:30';

  TimeField = ({ onChange, renderButton }: TimeFieldProps) =>
    renderButton(() => onChange(this.nextTime));
}
