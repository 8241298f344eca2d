import type { SignInDependencies } from '@alun/functions/src/signIn/dependencies';
import { createSmtpMailSender } from '@alun/functions/src/signIn/smtpMailSender';
import { SMS_GATEWAY_SUFFIX } from '../inbox/inboxMessage';
import { getPorts, LOOPBACK_HOST, readBasePort } from '../ports';

export function createDevSignInDependencies(): SignInDependencies {
  const ports = getPorts(readBasePort());
  const mailSender = createSmtpMailSender(
    { host: LOOPBACK_HOST, port: ports.smtp },
    'no-reply@alun.test',
  );
  return {
    hashKey: 'dev-hash-key',
    mailSender,
    smsSender: {
      sendSms: (phoneNumber, text) =>
        mailSender.sendMail(phoneNumber + SMS_GATEWAY_SUFFIX, { subject: 'Text message', text }),
    },
    relyingParty: { id: 'localhost', origins: [`http://localhost:${ports.app}`] },
  };
}
