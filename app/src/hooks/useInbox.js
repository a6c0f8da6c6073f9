import { usePagedList } from './usePagedList';

/** The account's notifications, newest first. The bell shares this read, so the inbox opens already filled. */
export function useInbox() {
  const { extra, ...list } = usePagedList('/notifications');
  return { ...list, unread: extra.unread ?? 0 };
}

export const useUnreadCount = () => useInbox().unread;
