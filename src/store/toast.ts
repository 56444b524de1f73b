import { create } from 'zustand';

export interface Toast {
  text: string;
  kind?: 'done' | 'failed' | 'news';
  onPress?(): void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (text: string, options?: Omit<Toast, 'text'>) =>
  useToast.setState({ toast: { text, ...options } });
export const hideToast = () => useToast.setState({ toast: null });
