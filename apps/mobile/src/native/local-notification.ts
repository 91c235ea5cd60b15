export interface LocalNotification {
  /** It takes the place of an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}
