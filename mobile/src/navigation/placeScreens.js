import PlaceFormScreen from '../screens/PlaceFormScreen';
import PlacesScreen from '../screens/PlacesScreen';

export const placeScreens = [
  { name: 'Places', component: PlacesScreen, path: 'places', states: ['member'], tab: true },
  { name: 'PlaceForm', component: PlaceFormScreen, path: 'place/:placeId?', states: ['member'] },
];
