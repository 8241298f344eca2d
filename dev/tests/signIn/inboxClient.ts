import { getPorts, LOOPBACK_HOST, readBasePort } from '../../ports';

export const INBOX_URL = `http://${LOOPBACK_HOST}:${getPorts(readBasePort()).inbox}`;

export async function readInbox(recipient) {
  const { messages, links } = await (await fetch(`${INBOX_URL}/messages.json`)).json();
  const isForRecipient = (item) => item.recipient === recipient;
  return { messages: messages.filter(isForRecipient), links: links.filter(isForRecipient) };
}

export const extractCode = ({ text }) => text.match(/\b\d{6}\b/)[0];

export const readLatestCode = async (recipient) =>
  extractCode((await readInbox(recipient)).messages[0]);

/** Opens the newest verification link, or the newest reset link with `newPassword`. */
export async function openLatestLink(recipient, newPassword = undefined) {
  const url = new URL((await readInbox(recipient)).links[0].url);
  if (newPassword !== undefined) url.searchParams.set('newPassword', newPassword);
  const response = await fetch(url);
  if (!response.ok) throw new Error(`the action link returned status ${response.status}`);
}
