export interface TimeSource {
  getCurrentTime(): Date;
}

export const systemTimeSource: TimeSource = { getCurrentTime: () => new Date() };
