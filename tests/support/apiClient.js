import { API_PREFIX } from '../../domain/media.js';

/** Calls the API at `origin` over HTTP, as the holder of `token` or as a guest. Replies are `{ status, body, headers }`. */
export function apiClient(origin, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(origin + (path.startsWith(API_PREFIX) ? path : API_PREFIX + path), {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: hasJson ? JSON.parse(bytes) : bytes };
  }

  return {
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (...parts) => call('POST', ...parts),
    put: (...parts) => call('PUT', ...parts),
    patch: (...parts) => call('PATCH', ...parts),
    delete: (...parts) => call('DELETE', ...parts),
    upload(bytes, path = '/media') {
      const form = new FormData();
      form.append('file', new Blob([bytes]), 'photo.jpg');
      return call('POST', path, form);
    },
  };
}
