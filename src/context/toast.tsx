import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { describeFailure } from '../features/format';
import { createRequiredContext } from './requiredContext';

export interface ToastMessage {
  text: string;
  failed: boolean;
}

interface Toast {
  say(text: string): void;
  /** Made to be passed to `catch`. */
  fail(failure: unknown): void;
}

const SHORTEST_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

const [ToastContext, useToast] = createRequiredContext<Toast>('ToastProvider');
export { useToast };

interface ToastProviderProps {
  children: ReactNode;
  view: (props: { message: ToastMessage | null }) => ReactNode;
}

/** Shows one short message at a time, over everything else. */
export function ToastProvider({ children, view: View }: ToastProviderProps): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const toast = useMemo<Toast>(
    () => ({
      say: (text) => setMessage({ text, failed: false }),
      fail: (failure) => setMessage({ text: describeFailure(failure), failed: true }),
    }),
    [],
  );

  useEffect(() => {
    if (!message) return;
    const shownMs = Math.max(SHORTEST_MS, message.text.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setMessage(null), shownMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={toast}>
      {children}
      <View message={message} />
    </ToastContext>
  );
}
