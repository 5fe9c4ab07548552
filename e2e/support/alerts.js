/** Acknowledges all of a person's alerts, so that their next screen does not open under a toast. */
export async function acknowledgeAlerts(person) {
  await person.post('/alerts/ack', {
    ids: (await person.get('/alerts')).alerts.map(({ id }) => id),
  });
}
