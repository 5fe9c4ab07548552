import ImportScheduleScreen from '../screens/ImportScheduleScreen';

export const scheduleScreens = [
  {
    name: 'ImportSchedule',
    component: ImportScheduleScreen,
    path: 'carpools/:carpoolId/import',
    states: ['member'],
  },
];
