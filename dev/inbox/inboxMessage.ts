/** The fake SMS sender mails each text to the phone number with this suffix. */
export const SMS_GATEWAY_SUFFIX = '@sms.alun.test';

export interface InboxMessage {
  /** An email address or a phone number. */
  recipient: string;
  subject: string;
  text: string;
  receivedAt: number;
}

/** A link that Firebase Auth would have mailed. It disappears once it is used. */
export interface ActionLink {
  recipient: string;
  requestType: string;
  url: string;
}

/** Both lists are ordered newest first. */
export interface InboxContent {
  messages: InboxMessage[];
  links: ActionLink[];
}
