/** A time source whose value is constant until a test sets or advances it. */
export function createStubTimeSource() {
  let currentTimeMs = 0;
  return {
    getCurrentTime: () => new Date(currentTimeMs),
    setTime(instant) {
      currentTimeMs = new Date(instant).getTime();
    },
    advanceClock(durationMs) {
      currentTimeMs += durationMs;
    },
  };
}

/** Collects sent messages. While `sendError` is set, sending fails with it. */
export function createStubMailer() {
  return {
    messages: [],
    sendError: undefined,
    async sendMail(message) {
      if (this.sendError) throw this.sendError;
      this.messages.push(message);
    },
  };
}
