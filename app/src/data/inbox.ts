export function useUnreadInboxCount(): number {
  return 0;
}
