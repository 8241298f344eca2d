export function GuestDataPrompt(): null {
  return null;
}
