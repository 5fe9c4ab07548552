import { useState } from 'react';
import { heldInvite } from '../context/heldInvite';
import { useSession } from '../context/SessionContext';
import { routeForLink } from '../utils/links';
import { HOME_ROUTES, screensFor } from './registry';

/** The screens that a new state of the session opens on: its home, and any link still to follow. */
export function useFirstRoutes() {
  const { status, launchLink } = useSession();
  const [state] = useState(() => {
    const invite = heldInvite() && { name: 'Invite', params: heldInvite() };
    const link = invite ?? (launchLink && routeForLink(launchLink));
    const canOpen = screensFor(status).stacked.some(({ name }) => name === link?.name);
    const routes = [{ name: HOME_ROUTES[status] }, ...(canOpen ? [link] : [])];
    return { index: routes.length - 1, routes };
  });
  return state;
}
