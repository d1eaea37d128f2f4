export const notifications = {
  title: 'Notifications',
  channelName: 'Care updates and reminders',
  filterLabel: 'Show',
  all: 'All',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  markedAllRead: 'All marked as read',
  empty: {
    allTitle: 'No notifications yet',
    allMessage: 'Updates about bookings, visits and payments will appear here.',
    unreadTitle: 'You’re all caught up',
    unreadMessage: 'You have read every notification.',
  },
  permission: {
    askTitle: 'Don’t miss an update',
    askMessage: 'Allow notifications to hear about visits and medicine times.',
    allow: 'Allow notifications',
    blockedTitle: 'Notifications are off',
    blockedMessage:
      'You won’t get alerts or medicine reminders. Updates still appear while the app is open.',
    openSettings: 'Open phone settings',
  },
  errors: {},
};
