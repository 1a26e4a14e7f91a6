import { create } from 'zustand';
import { describeError } from '../i18n';

export const useToast = create(() => ({ toast: null }));

/** Shows a short message above the bottom bars, in place of any other. `action` is `{ label, onPress }`. */
export function showToast(message, { action } = {}) {
  useToast.setState({ toast: { message, action } });
}

export function hideToast() {
  useToast.setState({ toast: null });
}

export const toastError = (error) => showToast(describeError(error));
