export const TAB_ICONS = {
  Today: 'calendar-day',
  Jobs: 'wrench',
  Customers: 'user-group',
  Inventory: 'boxes-stacked',
  Insights: 'chart-simple',
  Home: 'house',
  Vehicles: 'car',
  Garages: 'warehouse',
  Bookings: 'calendar',
} as const;

export type TabName = keyof typeof TAB_ICONS;
