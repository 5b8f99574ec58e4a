import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { describeFailure } from '../features/format';
import { createRequiredContext } from './requiredContext';

/** A button on a toast, such as Undo. Pressing it closes the toast. */
export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastMessage {
  text: string;
  failed: boolean;
  action?: ToastAction;
}

type Edge = 'top' | 'bottom';

interface Toast {
  say(text: string, action?: ToastAction): void;
  /** Made to be passed to `catch`. */
  fail(failure: unknown): void;
  /** Closes the toast or, given a text, only one that says it. */
  close(text?: string): void;
  showAt(edge: Edge): void;
}

const SHORTEST_MS = 3000;
const TIME_TO_ACT_MS = 4000;
const READING_MS_PER_CHARACTER = 70;

const [ToastContext, useToast] = createRequiredContext<Toast>('ToastProvider');
export { useToast };

export interface ToastViewProps {
  message: ToastMessage | null;
  edge: Edge;
  onClose: () => void;
}

interface ToastProviderProps {
  children: ReactNode;
  view: (props: ToastViewProps) => ReactNode;
}

/** Shows one short message at a time, over everything else. */
export function ToastProvider({ children, view: View }: ToastProviderProps): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const [edge, showAt] = useState<Edge>('top');
  const toast = useMemo<Toast>(
    () => ({
      say: (text, action) => setMessage({ text, failed: false, action }),
      fail: (failure) => setMessage({ text: describeFailure(failure), failed: true }),
      close: (text) => setMessage((shown) => (text && text !== shown?.text ? shown : null)),
      showAt,
    }),
    [],
  );

  useEffect(() => {
    if (!message) return;
    const readingMs = Math.max(SHORTEST_MS, message.text.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setMessage(null), readingMs + (message.action ? TIME_TO_ACT_MS : 0));
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={toast}>
      {children}
      <View message={message} edge={edge} onClose={toast.close} />
    </ToastContext>
  );
}

/** Moves toasts to the bottom while a screen whose controls are all at the top is in view. */
export function useToastsAtBottom(): void {
  const { showAt } = useToast();
  useFocusEffect(
    useCallback(() => {
      showAt('bottom');
      return () => showAt('top');
    }, [showAt]),
  );
}
