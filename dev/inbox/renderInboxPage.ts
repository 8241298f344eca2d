import { colors } from '../../app/src/theme/colors';
import type { ActionLink, InboxContent, InboxMessage } from './inboxMessage';

const STYLES = `
  body { max-width: 640px; margin: 0 auto; padding: 20px; font: 15px/1.5 system-ui;
    background: ${colors.canvas}; color: ${colors.text}; color-scheme: dark; overflow-wrap: anywhere }
  article { margin: 12px 0; padding: 16px; border: 1px solid ${colors.border}; border-radius: 16px;
    background: ${colors.panel} }
  h2 { margin: 0; font-size: 16px }
  p { margin: 0 0 8px; color: ${colors.textSecondary} }
  pre { margin: 0; font: inherit; white-space: pre-wrap }
  a { color: ${colors.accent} }
  input, button { padding: 8px 12px; font: inherit }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCard(title: string, caption: string, bodyHtml: string): string {
  return `<article><h2>${escapeHtml(title)}</h2><p>${escapeHtml(caption)}</p>${bodyHtml}</article>`;
}

function renderMessage({ recipient, subject, text, receivedAt }: InboxMessage): string {
  const caption = `To ${recipient} at ${new Date(receivedAt).toLocaleTimeString()}`;
  return renderCard(subject, caption, `<pre>${escapeHtml(text)}</pre>`);
}

/** The emulator has no reset page: it reads the password from the `newPassword` parameter. */
function renderResetForm({ origin, pathname, searchParams }: URL): string {
  const hiddenInputs = [...searchParams]
    .filter(([name]) => name !== 'newPassword')
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
    );
  return `<form action="${escapeHtml(origin + pathname)}">${hiddenInputs.join('')}
    <label>New password <input name="newPassword" required></label> <button>Save</button></form>`;
}

function renderLink({ recipient, requestType, url }: ActionLink): string {
  const caption = `To ${recipient} from Firebase Auth`;
  return requestType === 'PASSWORD_RESET'
    ? renderCard('Reset your password', caption, renderResetForm(new URL(url)))
    : renderCard('Verify your email', caption, `<a href="${escapeHtml(url)}">Open the link</a>`);
}

export function renderInboxPage({ messages, links }: InboxContent): string {
  const cards = [...messages.map(renderMessage), ...links.map(renderLink)];
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
    <title>Alun dev inbox</title><style>${STYLES}</style>
    <h1>Alun dev inbox</h1>
    <p>Mail and text messages from the emulators. <a href="/">Refresh</a></p>
    ${cards.join('') || '<article>Nothing has been sent yet.</article>'}</html>`;
}
