// This comes first, because the OS can wake the app for a location task with no screen at all.
import './src/tracking';
import './src/utils/installTimeZones';
import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);
