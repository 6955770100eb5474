import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { createStylesHook, RADIUS, SPACING, useLanguage } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { MAX_REMINDER_TIME_COUNT } from '@/domain/records';
import { useData, useServices } from '@/state/AppProvider';

/** An added reminder takes the first of these that is unused. */
const SUGGESTED_TIMES = ['20:00', '08:00', '12:30', '17:30'];

export function ReminderTimes() {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { TimeField } = useServices().timePicker;
  const times = useData((state) => state.settings.reminderTimes);
  const updateSettings = useData((state) => state.updateSettings);
  const setTimes = (reminderTimes: string[]) => updateSettings({ reminderTimes });
  const unusedTime = SUGGESTED_TIMES.find((time) => !times.includes(time));

  return (
    <>
      {times.map((time, index) => {
        const label = t('settings.reminders.time', { number: index + 1 });
        const testID = `reminder-time-${index}`;
        return (
          <View key={index} style={styles.row}>
            <AppText aria-hidden style={styles.label}>
              {label}
            </AppText>
            <TimeField
              time={time}
              label={label}
              locale={language}
              testID={testID}
              onChange={(pickedTime) =>
                setTimes(
                  times.map((other, otherIndex) => (otherIndex === index ? pickedTime : other)),
                )
              }
              renderButton={(openPicker) => (
                <Touchable
                  testID={testID}
                  aria-label={`${label}, ${time}`}
                  onPress={openPicker}
                  style={styles.timeButton}
                >
                  <AppText variant="bodyStrong" isNumeric>
                    {time}
                  </AppText>
                </Touchable>
              )}
            />
            {times.length > 1 && (
              <IconButton
                testID={`remove-reminder-${index}`}
                icon="remove-circle-outline"
                tone="neutral"
                label={t('settings.reminders.remove', { time })}
                onPress={() => setTimes(times.filter((_, otherIndex) => otherIndex !== index))}
              />
            )}
          </View>
        );
      })}
      {times.length < MAX_REMINDER_TIME_COUNT && unusedTime && (
        <ListRow
          testID="add-reminder-button"
          tone="brand"
          title={t('settings.reminders.add')}
          trailing={<Icon name="add" size={22} tone="brand" />}
          onPress={() => setTimes([...times, unusedTime])}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
  label: { flex: 1 },
  timeButton: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
  },
}));
