import { nextStatus } from '../../domain/request.js';
import { Refusal } from '../errors.js';

/** The status that `action` gives a request. Refuses one made on an older `version`, or from the wrong status. */
export function checkTransition(request, { action, version = request.version }) {
  if (version !== request.version) throw new Refusal('stale_version');
  const status = nextStatus(request.status, action);
  if (!status) throw new Refusal('invalid_transition');
  return status;
}
