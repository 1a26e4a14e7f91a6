import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { onReset } from './reset';

const listeners = new Set();
const state = () => ({ isConnected: network.isOnline, isInternetReachable: network.isOnline });

export const network = {
  setOnline(isOnline) {
    network.isOnline = isOnline;
    for (const listener of listeners) listener(state());
  },
};
onReset(() => Object.assign(network, { isOnline: true, requests: [] }));

export const netInfoModule = {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};

/** Gives the app the phone's FormData, and a fetch that encodes it with Expo's own code before sending. */
export function installPhoneFetch() {
  global.FormData = jest.requireActual('expo/src/winter/FormData').installFormDataPatch(PhoneFormData);

  async function phoneFetch(url, { body, headers, ...options } = {}) {
    if (!network.isOnline) throw new TypeError('Network request failed');
    network.requests.push({ url: String(url), method: options.method, body });
    if (!(body instanceof PhoneFormData))
      return global.host.fetch(String(url), { body, headers, ...options });

    const form = await convertFormDataAsync(body);
    const formHeaders = { ...headers, 'content-type': `multipart/form-data; boundary=${form.boundary}` };
    return global.host.fetch(String(url), { ...options, body: form.body, headers: formHeaders });
  }
  Object.defineProperty(global, 'fetch', { configurable: true, writable: true, value: phoneFetch });
}
