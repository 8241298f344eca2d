export function AccountDataPrompts(): null {
  return null;
}
