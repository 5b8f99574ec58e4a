import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Confirmation, Sheet } from '../../components/layout';
import { useStack } from './routes';

/** Asks before going back would lose typed text. Render what it returns. */
export function useLeaveGuard(unsaved: boolean): ReactNode {
  const navigation = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  // A form is replaced by its result once it is saved.
  usePreventRemove(unsaved, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : setLeaving(action),
  );

  if (!leaving) return null;
  const stay = (): void => setLeaving(null);
  return (
    <Sheet title="Discard what you typed?" onClose={stay}>
      <Confirmation
        consequence="It has not been saved."
        action="Discard"
        onCancel={stay}
        onConfirm={async () => navigation.dispatch(leaving)}
      />
    </Sheet>
  );
}
