export {clearInbox, countUnread, listNotifications, markAllRead, markRead} from './inbox';
export {type Notice, notify, notifyReaders} from './notify';
export type {NotificationTable} from './tables';
export {wordNotification} from './wording';
