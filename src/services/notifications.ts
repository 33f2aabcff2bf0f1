export interface Message {
  title: string;
  body: string;
}

/** Local notifications. A call that fails resolves with false. */
export interface Notifications {
  /** Prompts only if the system has no final answer yet. */
  requestPermission(): Promise<boolean>;
  /** Never prompts, and shows nothing without the permission. */
  show(message: Message): Promise<boolean>;
  /** Asks for the permission if needed, and replaces an earlier reminder. */
  remind(message: Message, afterSeconds: number): Promise<boolean>;
  cancelReminder(): Promise<boolean>;
  /** Removes those already shown. */
  dismissAll(): Promise<boolean>;
}
