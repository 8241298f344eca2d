import type { BaseContext } from '../common/context';

export interface MailContent {
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail(email: string, content: MailContent): Promise<void>;
}

export interface SmsSender {
  /** `phoneNumber` is in E.164 format. */
  sendSms(phoneNumber: string, text: string): Promise<void>;
}

/** The WebAuthn relying party: the passkeys' domain and the origins that may use them. */
export interface RelyingParty {
  id: string;
  origins: string[];
}

export interface SignInDependencies {
  /** The HMAC key of codes and of document ids that derive from an address. */
  hashKey: string;
  mailSender: MailSender;
  /** Null when no provider is configured: phone sign-in is then hidden. */
  smsSender: SmsSender | null;
  /** Null when no domain is configured: passkeys are then hidden. */
  relyingParty: RelyingParty | null;
}

export type SignInContext = BaseContext & SignInDependencies;
