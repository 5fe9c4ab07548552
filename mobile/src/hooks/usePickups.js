import { listPickups } from '../api/pickups';
import { useResource } from './useResource';

export function usePickups() {
  return useResource(listPickups, { events: ['pickup:update', 'family:changed'] });
}
