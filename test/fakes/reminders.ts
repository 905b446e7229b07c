export class FakeReminders {
  permission = 'granted';
  /** What the participant answers when `requestPermission` prompts. */
  promptResult = 'granted';
  /** As on a phone, a reminder stays in the time zone in which it was scheduled. */
  scheduled = null;

  constructor(private readonly clock) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.promptResult;
    return this.permission;
  }

  async schedule(time) {
    this.scheduled = { time, timeZone: this.clock.timeZone };
  }

  async cancel() {
    this.scheduled = null;
  }
}
