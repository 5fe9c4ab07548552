import { SIGNED_IN } from './rows.js';

export default {
  'GET /geocode': [SIGNED_IN, () => ({ query: { q: 'Elm Street 12' } })],
  'GET /address': [SIGNED_IN, () => ({ query: { at: '47.12,9.65', accuracyM: '10' } })],
  'GET /streets': [SIGNED_IN],
  'GET /streets/:z/:x/:y': ['401 404 404 404 404 404 404', () => ({ ids: [14, 8625, 5753] })],
};
