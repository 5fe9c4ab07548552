export default {
  inbox: {
    title: 'Alerts',
    emptyTitle: 'No alerts yet',
    emptyMessage: 'Arrivals, pickup updates and carpool changes are kept here for 90 days.',
  },
};
