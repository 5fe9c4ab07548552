import { api } from './client';
import { deleteIfThere } from './deleting';

export async function addChild(input) {
  return (await api.post('/members', input)).member;
}

export function editChild(memberId, changes) {
  return api.put(`/members/${memberId}`, changes);
}

export function deleteChild(memberId, confirmName) {
  return deleteIfThere(`/members/${memberId}`, { confirmName });
}

/** Gives `{ consentStatus, deviceId, code }`, where `code` is the child's newest, or null. */
export function fetchLink(memberId) {
  return api.get(`/members/${memberId}/link`);
}

export function createLinkCode(memberId) {
  return api.post(`/members/${memberId}/link-codes`, {});
}

export function linkDevice(input) {
  return api.post('/devices/link', input);
}

export function fetchChildData(memberId, timeZone) {
  return api.get(`/members/${memberId}/data`, { params: { timeZone } });
}

export function fetchChildHistory(memberId, from, until) {
  return api.get(`/members/${memberId}/history`, { params: { from, until } });
}

export function fetchChildDay(memberId, from, until) {
  return api.get(`/members/${memberId}/day`, { params: { from, until } });
}
