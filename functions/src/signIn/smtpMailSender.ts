import { SECOND_MS } from '@alun/core';
import { createTransport } from 'nodemailer';
import type { MailSender } from './dependencies';

/** Shorter than the app's request timeout, so the user is told that delivery failed. */
const SMTP_TIMEOUT_MS = 12 * SECOND_MS;

interface SmtpOptions {
  host: string;
  port: number;
  secure?: boolean;
  requireTLS?: boolean;
  auth?: { user: string; pass: string };
}

export function createSmtpMailSender(options: SmtpOptions, senderEmail: string): MailSender {
  const transport = createTransport({
    ...options,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(email, content) {
      await transport.sendMail({
        from: { name: 'Alun', address: senderEmail },
        to: email,
        ...content,
      });
    },
  };
}
