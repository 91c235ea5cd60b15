export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
  /** The same as an iCalendar file, for a browser. */
  fetchFile(): Promise<string>;
}
