import { api } from './client';

export function fetchVisibility(memberId) {
  return api.get('/visibility', { params: { memberId } });
}

/** `switches` holds only what changed, so that it cannot undo another change. */
export function saveViewer(memberId, viewerId, switches) {
  return api.put(`/visibility/${viewerId}`, { memberId, ...switches });
}

export function setPaused(memberId, paused) {
  return api.put(`/members/${memberId}/pause`, { paused });
}
