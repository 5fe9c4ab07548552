export default {
  inbox: {
    title: 'Alerts',
    more: { one: 'And 1 more alert', other: 'And %{count} more alerts' },
    emptyTitle: 'No alerts yet',
    emptyMessage: 'Arrivals, pickup updates and carpool changes are kept here for 90 days.',
  },
};
