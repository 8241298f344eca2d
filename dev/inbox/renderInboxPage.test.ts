import { expect, it } from 'vitest';
import { renderInboxPage } from './renderInboxPage';

it('escapes every field of messages and links', () => {
  const markup = '"><script>&';
  const url = `http://127.0.0.1/action?oobCode=${markup}`;
  const html = renderInboxPage({
    messages: [{ recipient: markup, subject: markup, text: markup, receivedAt: 0 }],
    links: ['VERIFY_EMAIL', 'PASSWORD_RESET'].map((requestType) => ({
      recipient: markup,
      requestType,
      url,
    })),
  });
  expect(html).not.toContain('<script');
  expect(html).toContain('<pre>&#34;&#62;&#60;script&#62;&#38;</pre>');
});
