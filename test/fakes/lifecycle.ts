import { EventEmitter } from 'node:events';

import type { LifecycleEvent, LifecycleService } from '@/services/lifecycle';

export class FakeLifecycle implements LifecycleService {
  private readonly emitter = new EventEmitter();

  addListener(event: LifecycleEvent, listener: () => void) {
    this.emitter.on(event, listener);
    return () => void this.emitter.off(event, listener);
  }

  emitEvent(event: LifecycleEvent) {
    this.emitter.emit(event);
  }
}
