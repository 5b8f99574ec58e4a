export interface Reminders {
  /** Sets the one daily reminder at HH:mm, asking for permission. False when that is refused. */
  schedule(time: string): Promise<boolean>;
  cancel(): Promise<void>;
  /** Whether the system would still show a reminder. */
  permitted(): Promise<boolean>;
}
