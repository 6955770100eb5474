import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { TextLink } from '@/components/TextLink';
import { useData, useServices } from '@/state/AppProvider';

import { ReminderTimes } from './ReminderTimes';

export function RemindersCard() {
  const { t } = useTranslation();
  const { reminders, lifecycle } = useServices();
  const remindersOn = useData((state) => state.settings.remindersOn);
  const updateSettings = useData((state) => state.updateSettings);
  const [isDenied, setIsDenied] = useState(false);

  async function toggleReminders(isOn: boolean) {
    const isGranted = isOn && (await reminders.requestPermission(t('settings.reminders.title')));
    setIsDenied(isOn && !isGranted);
    updateSettings({ remindersOn: isGranted });
  }

  // Granting the permission in the system settings completes the toggle that was refused.
  useEffect(() => {
    if (!isDenied) return;
    return lifecycle.addListener('foreground', async () => {
      if (!(await reminders.hasPermission())) return;
      setIsDenied(false);
      updateSettings({ remindersOn: true });
    });
  }, [isDenied, lifecycle, reminders, updateSettings]);

  return (
    <>
      <Card isList>
        <SwitchRow
          testID="reminders-switch"
          title={t('settings.reminders.title')}
          subtitle={t('settings.reminders.subtitle')}
          leading={<IconBadge name="notifications-outline" size={40} />}
          isOn={remindersOn}
          onToggle={toggleReminders}
        />
        {remindersOn && <ReminderTimes />}
      </Card>
      {isDenied && (
        <Notice
          role="alert"
          tone="caution"
          icon="notifications-off-outline"
          body={t('settings.reminders.denied')}
        >
          <TextLink
            tone="caution"
            label={t('settings.reminders.openSystemSettings')}
            onPress={() => reminders.openSystemSettings()}
          />
        </Notice>
      )}
    </>
  );
}
