import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LAKE_OVERLAY_COLORS, RADIUS } from '@/components/theme';
import { addDays, getWeekdayIndex, listDates } from '@/domain/calendar';
import { findDayLog } from '@/domain/dayLog';
import { useTime } from '@/state/AppProvider';
import { useFocusedData } from '@/state/useFocusedData';

/** Monday to Sunday of the current week, with the goal days filled. */
export function WeekDots() {
  const { t } = useTranslation();
  const today = useTime((state) => state.today);
  const dayLogs = useFocusedData((state) => state.history.dayLogs);
  const initials = t('common.weekdayInitials', { returnObjects: true });
  const days = listDates(addDays(today, -getWeekdayIndex(today)), 7).map((date) => ({
    date,
    isMet: findDayLog(dayLogs, date)?.goalMet === true,
  }));
  const label = t('home.weekLabel', { count: days.filter((day) => day.isMet).length });

  return (
    <View accessible role="img" aria-label={label} style={styles.week}>
      {days.map(({ date, isMet }, index) => (
        <View key={date} style={styles.day}>
          <AppText variant="micro" color={LAKE_OVERLAY_COLORS.text} allowFontScaling={false}>
            {initials[index]}
          </AppText>
          <View style={[styles.dot, date === today && styles.today, isMet && styles.met]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: 3 },
  day: { width: 12, alignItems: 'center', gap: 2 },
  dot: {
    width: 11,
    height: 11,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: LAKE_OVERLAY_COLORS.outline,
  },
  today: { borderWidth: 2, borderColor: LAKE_OVERLAY_COLORS.text },
  met: { borderWidth: 0, backgroundColor: LAKE_OVERLAY_COLORS.streak },
});
