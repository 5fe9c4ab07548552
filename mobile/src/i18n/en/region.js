export default {
  address: { near: 'near %{label}' },
  directions: {
    label: 'Directions',
    to: 'Directions to %{name}',
    noApp: 'No maps app could be opened on this phone.',
  },
  addressSearch: {
    label: 'Search for an address',
    placeholder: 'Street and number, or a name',
    unavailable: 'Address search is unavailable. Pick the point on the map.',
    failed: 'The search did not get through. Try again, or pick the point on the map.',
    again: 'Search again',
    ignored: 'Ignored: %{words}',
    searching: 'Searching…',
    nothing: 'Nothing found. Check the spelling, or pick the point on the map.',
    credit: 'Addresses © OpenStreetMap contributors',
  },
};
