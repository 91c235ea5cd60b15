export { useUnreadCount } from "./use-unread";
