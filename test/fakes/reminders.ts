import { EventEmitter } from 'node:events';

import type { ReminderSchedule, RemindersService } from '@/services/reminders';

export class FakeReminders implements RemindersService {
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  schedule: ReminderSchedule = { epochsMs: [], title: '', body: '' };
  replaceCount = 0;
  isFailing = false;
  hasOpenedSystemSettings = false;
  private readonly emitter = new EventEmitter();

  async hasPermission() {
    return this.permission === 'granted';
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.hasPermission();
  }

  async replaceSchedule(schedule: ReminderSchedule) {
    if (this.isFailing) throw new Error('injected scheduling failure');
    this.replaceCount += 1;
    this.schedule = schedule;
  }

  addTapListener(listener: () => void) {
    this.emitter.on('tap', listener);
    return () => void this.emitter.off('tap', listener);
  }

  async openSystemSettings() {
    this.hasOpenedSystemSettings = true;
  }

  emitTap() {
    this.emitter.emit('tap');
  }
}
