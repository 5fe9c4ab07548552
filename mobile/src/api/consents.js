import { api } from './client';

/** Gives `{ consent, testMode }`, where `consent` is the child's latest, or null. */
export function fetchChildConsent(memberId) {
  return api.get(`/members/${memberId}/consent`);
}

export async function listConsentsToResume() {
  return (await api.get('/consents')).consents;
}

export async function startConsent(childMemberId) {
  return (await api.post('/consents', { childMemberId, noticeAccepted: true })).consent;
}

export async function pollConsent(id) {
  return (await api.get(`/consents/${id}`)).consent;
}

export async function returnToConsent(id) {
  return (await api.post(`/consents/${id}/return`, {})).consent;
}

export function withdrawConsent(id) {
  return api.post(`/consents/${id}/withdraw`, {});
}
