import { partition, sortBy } from 'es-toolkit';
import { createEmitter } from '../../src/helpers/emitter.helper';
import type {
  NotificationEventHandler,
  Notifications,
  ScheduledNotification,
} from '../../src/types/notifications.type';

export class FakeNotifications implements Notifications {
  private readonly changes = createEmitter();
  private readonly pressedUrls = createEmitter<string>();
  private eventHandler?: NotificationEventHandler;
  /** Earliest first. */
  pending: ScheduledNotification[] = [];
  displayed: ScheduledNotification[] = [];
  isPermissionGranted = false;
  /** How the user answers the permission dialog. */
  permissionAnswer: 'allow' | 'deny' = 'allow';
  initialUrl: string | null = null;

  readonly subscribe = this.changes.subscribe;
  readonly subscribeToUrls = this.pressedUrls.subscribe;

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.isPermissionGranted ||= this.permissionAnswer === 'allow';
    return this.isPermissionGranted;
  }

  async scheduleNotification(
    notification: ScheduledNotification,
  ): Promise<void> {
    const others = this.pending.filter(({ id }) => id !== notification.id);
    this.pending = sortBy([...others, notification], ['atMs']);
    this.changes.emit();
  }

  async cancelNotification(id: string): Promise<void> {
    this.pending = this.pending.filter(item => item.id !== id);
    this.displayed = this.displayed.filter(item => item.id !== id);
    this.changes.emit();
  }

  async cancelAllNotifications(): Promise<void> {
    this.pending = [];
    this.displayed = [];
    this.changes.emit();
  }

  async listPendingNotifications(): Promise<ScheduledNotification[]> {
    return this.pending;
  }

  async listDisplayedNotifications(): Promise<ScheduledNotification[]> {
    return this.displayed;
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  setEventHandler(handler: NotificationEventHandler): void {
    this.eventHandler = handler;
  }

  /** Revokes the permission and sets how the user answers the next dialog. */
  resetPermission(answer: 'allow' | 'deny'): void {
    this.isPermissionGranted = false;
    this.permissionAnswer = answer;
  }

  /** Displays the notifications that are due at `nowMs` and removes those that timed out. */
  async deliverDueNotifications(nowMs: number): Promise<void> {
    const [due, pending] = partition(this.pending, ({ atMs }) => atMs <= nowMs);
    this.pending = pending;
    this.displayed = [...this.displayed, ...due].filter(
      ({ atMs, timeoutMs = Infinity }) => nowMs < atMs + timeoutMs,
    );
    this.changes.emit();
    for (const notification of due) {
      await this.eventHandler?.({ type: 'delivered', notification });
    }
  }

  async pressNotification({ id, url }: ScheduledNotification): Promise<void> {
    await this.cancelNotification(id);
    if (url) {
      this.pressedUrls.emit(url);
    }
  }

  async pressAction(notification: ScheduledNotification): Promise<void> {
    await this.eventHandler?.({ type: 'actionPressed', notification });
  }
}
