interface MessageTree {
  readonly [key: string]: string | MessageTree;
}

type Translation<Messages> = {
  readonly [Key in keyof Messages]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};

/**
 * Defines one i18next namespace; the type checker requires the same keys in both languages.
 * A namespace's `errors` group translates the `reason` of an error (see useErrorMessage).
 */
export function defineMessages<Messages extends MessageTree>(messages: {
  en: Messages;
  id: NoInfer<Translation<Messages>>;
}): typeof messages {
  return messages;
}
