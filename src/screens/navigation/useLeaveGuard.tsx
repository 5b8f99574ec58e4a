import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Confirmation, Sheet } from '../../components/layout';
import { useStack } from './routes';

/** Asks before going back would lose typed text. Render what it returns. */
export function useLeaveGuard(unsaved: boolean): ReactNode {
  const navigation = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  // A saved form leaves by naming the screen to go to.
  usePreventRemove(unsaved, ({ data: { action } }) =>
    ['REPLACE', 'POP_TO'].includes(action.type) ? navigation.dispatch(action) : setLeaving(action),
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
