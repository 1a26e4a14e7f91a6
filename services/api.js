import { apiOrigin } from '../config/api';
import { API_PREFIX } from '../domain/media';
import { apiCall } from './apiCall';
import { expireSession } from './session';

export { ApiError } from './apiCall';

export const apiUrl = (path) => apiOrigin() + API_PREFIX + path;

/** Calls our API. A 401 for the current token ends the session. */
export async function callApi(path, options = {}) {
  try {
    return await apiCall(apiUrl(path), options);
  } catch (error) {
    if (error.code === 'unauthorized') await expireSession(options.token);
    throw error;
  }
}
