import { ANYONE } from './rows.js';

export default {
  'GET /health': [ANYONE],
};
