export interface SmsSender {
  sendSms(phoneNumber: string, text: string): Promise<void>;
}

export interface SignInDependencies {
  /** Null when no provider is configured: phone sign-in is then hidden. */
  smsSender: SmsSender | null;
}
