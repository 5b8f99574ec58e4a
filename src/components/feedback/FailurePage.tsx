import type { ReactElement } from 'react';

import { describeFailure } from '../../features/format';
import { Button } from '../controls';
import { Page } from '../layout';
import { EmptyState } from './EmptyState';

interface FailurePageProps {
  error: unknown;
  resetErrorBoundary: () => void;
}

/** Replaces the app when it cannot start or draw, and offers another go. */
export function FailurePage({ error, resetErrorBoundary }: FailurePageProps): ReactElement {
  return (
    <Page scrolls footer={<Button label="Try again" onPress={() => resetErrorBoundary()} />}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        sentence={`${describeFailure(error)}\n\nNothing has been deleted.`}
      />
    </Page>
  );
}
