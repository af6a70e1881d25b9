import { InMemoryReminderScheduler } from "../../dev/fakes/InMemoryReminderScheduler";

/** Records calls, and lets a test deny permission, fail scheduling, and deliver or tap the reminder. */
export class FakeReminderScheduler extends InMemoryReminderScheduler {
  calls = [];
  shouldFailScheduling = false;
  deliveredCount = 0;
  hasUnhandledTap = false;
  tapListener = null;

  async schedule(...scheduleArguments) {
    this.calls.push("schedule");
    if (this.shouldFailScheduling)
      throw new Error("Injected scheduling failure");
    return super.schedule(...scheduleArguments);
  }

  async cancelAll() {
    this.calls.push("cancelAll");
    return super.cancelAll();
  }

  async requestPermission() {
    this.calls.push("requestPermission");
    return super.requestPermission();
  }

  async dismissDelivered() {
    this.deliveredCount = 0;
  }

  async openNotificationSettings() {
    this.calls.push("openNotificationSettings");
  }

  addTapListener(listener) {
    this.tapListener = listener;
    if (this.hasUnhandledTap) listener();
    this.hasUnhandledTap = false;
    return () => {
      this.tapListener = null;
    };
  }

  tapReminder() {
    if (this.tapListener) this.tapListener();
    else this.hasUnhandledTap = true;
  }
}
