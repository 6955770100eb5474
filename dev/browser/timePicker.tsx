import { useRef } from 'react';

import type { TimeFieldProps, TimePickerService } from '@/services/timePicker';

const HIDDEN_INPUT_STYLE = {
  position: 'absolute',
  right: 0,
  opacity: 0,
  pointerEvents: 'none',
} as const;

function TimeField({ time, testID, onChange, renderButton }: TimeFieldProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <input
        ref={inputRef}
        type="time"
        aria-hidden
        tabIndex={-1}
        data-testid={`${testID}-input`}
        value={time}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={HIDDEN_INPUT_STYLE}
      />
      <Button render={renderButton} onPress={() => inputRef.current?.showPicker()} />
    </>
  );
}

function Button({
  render,
  onPress,
}: {
  render: TimeFieldProps['renderButton'];
  onPress: () => void;
}) {
  return render(onPress);
}

export function createBrowserTimePicker(): TimePickerService {
  return { TimeField };
}
