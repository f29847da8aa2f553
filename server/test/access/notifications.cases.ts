export const cases = {
  listNotifications: {
    audience: 'user',
    scope: 'owner',
    arrange: ({ job }) => ({ marker: job.id }),
  },
  countUnreadNotifications: {
    audience: 'user',
    scope: 'owner',
    arrange: () => ({ marker: '"unreadCount":1' }),
  },
  markNotificationsRead: {
    audience: 'user',
    scope: 'none',
    arrange: ({ job }) => ({ body: { refId: job.id } }),
  },
};
