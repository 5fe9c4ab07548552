import { api } from './client';

export function fetchVisibility(memberId) {
  return api.get('/visibility', { params: { memberId } });
}

export function saveViewer(memberId, { memberId: viewerId, live, places }) {
  return api.put(`/visibility/${viewerId}`, { memberId, live, places });
}

export function setPaused(memberId, paused) {
  return api.put(`/members/${memberId}/pause`, { paused });
}
