import type {
  PermissionStatus,
  ReminderContent,
  ReminderScheduler,
} from "../../services/reminders/ReminderScheduler";
import type { WeeklyTime } from "../../types/records";
import type { ClockTime, IsoWeekday } from "../../types/time";

export type PendingReminder = WeeklyTime &
  ReminderContent & { timezone: string };

/** Holds the pending reminder without delivering it. */
export class InMemoryReminderScheduler implements ReminderScheduler {
  permission: PermissionStatus = "undetermined";
  /** How the user answers the system prompt. */
  promptAnswer: PermissionStatus = "granted";
  pendingReminders: PendingReminder[] = [];
  openExactAlarmSettings: ReminderScheduler["openExactAlarmSettings"] = null;

  async schedule(
    weekday: IsoWeekday,
    time: ClockTime,
    timezone: string,
    content: ReminderContent,
  ): Promise<string> {
    this.pendingReminders = [{ weekday, time, timezone, ...content }];
    return "weekly-reminder";
  }

  async cancelAll(): Promise<void> {
    this.pendingReminders = [];
  }

  async permissionStatus(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.permission = this.promptAnswer;
  }

  async dismissDelivered(): Promise<void> {}

  addTapListener(_listener: () => void): () => void {
    return () => {};
  }

  async openNotificationSettings(): Promise<void> {}
}
