/** Named pieces of text that outlive the app. Any call may throw. */
export interface Storage {
  read(name: string): string | undefined;
  /** Replaces the text whole or not at all. */
  write(name: string, text: string): void;
  /** Moves the text to a new name, so that it is never overwritten. */
  rename(name: string, newName: string): void;
  /** Reports text that another copy of the app has changed, as a second browser tab can. */
  watch?(name: string, onChange: () => void): void;
  /** Hears the other copies of the app, and returns a function that speaks to them. */
  connect?<Message>(onMessage: (message: Message) => void): (message: Message) => void;
}
