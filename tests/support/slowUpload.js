import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { API_PREFIX } from '../../domain/media.js';

const OPENING = '--edge\r\ncontent-disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n';

/** An upload that the test sends piece by piece: `send(bytes)`, then perhaps `end()`. `reply` is `{ status, body }`. */
export function beginUpload(origin, { path = '/media', token }) {
  const call = request(origin + API_PREFIX + path, {
    method: 'POST',
    headers: {
      'content-type': 'multipart/form-data; boundary=edge',
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  const reply = once(call, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  // A server that has answered may hang up while the test is still writing.
  call.on('error', () => {}).write(OPENING);
  return {
    reply,
    send: (bytes) => new Promise((resolve) => call.write(bytes, resolve)),
    end: () => call.end('\r\n--edge--\r\n'),
  };
}
