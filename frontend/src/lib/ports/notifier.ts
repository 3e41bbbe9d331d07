export type NotifyPermission = 'granted' | 'undecided' | 'denied' | 'needsPhone';

/** Reminders scheduled on the device itself. There is no push service. */
export interface Notifier {
  permission(): Promise<NotifyPermission>;
  requestPermission(): Promise<NotifyPermission>;
  openSettings(): Promise<void>;
  schedule(time: Date, text: string): Promise<void>;
  /** Cancels everything that is scheduled. */
  cancel(): Promise<void>;
  onTap(listener: () => void): () => void;
}
