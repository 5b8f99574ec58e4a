import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorText, shared, Words } from '../basics';
import { Button } from '../controls';

interface ConfirmationProps {
  consequence: string;
  action: string;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
  /** What is at stake, shown under the consequence. */
  children?: ReactNode;
}

/** A sheet's content that asks before something which cannot be undone. */
export function Confirmation({
  consequence,
  action,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm });
  return (
    <>
      <Words>{consequence}</Words>
      {children}
      {error && <ErrorText>{error.message}</ErrorText>}
      <View style={shared.row}>
        <Button label="Cancel" kind="outline" onPress={onCancel} style={shared.fill} />
        <Button label={action} kind="danger" busy={isPending} onPress={() => mutate()} style={shared.fill} />
      </View>
    </>
  );
}
