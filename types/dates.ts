/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}
