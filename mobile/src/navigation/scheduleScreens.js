import EventFormScreen from '../screens/EventFormScreen';
import EventLocationsScreen from '../screens/EventLocationsScreen';
import ImportScheduleScreen from '../screens/ImportScheduleScreen';

export const scheduleScreens = [
  { name: 'EventForm', component: EventFormScreen, path: 'carpools/:carpoolId/event/:eventId?' },
  {
    name: 'EventLocations',
    component: EventLocationsScreen,
    path: 'carpools/:carpoolId/locations/:eventId?',
  },
  { name: 'ImportSchedule', component: ImportScheduleScreen, path: 'carpools/:carpoolId/import' },
].map((screen) => ({ ...screen, states: ['member'] }));
