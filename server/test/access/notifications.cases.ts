export const cases = {
  listNotifications: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ job }) => ({ protectedText: job.id }),
  },
  countUnreadNotifications: {
    audience: 'user',
    scope: 'owner',
    arrange: () => ({ protectedText: '"unreadCount":1' }),
  },
  markNotificationsRead: {
    audience: 'user',
    scope: 'none',
    arrange: ({ job }) => ({ body: { refId: job.id } }),
  },
};
