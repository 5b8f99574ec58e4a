import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { COLOURS, SPACE, TYPE } from '../../constants/theme';
import { ErrorText, shared, Words } from '../basics';

interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

/** A labelled text box, with its error beneath it, or above it where a tall box would push that out of view. */
export function Field({ label, error, ...input }: FieldProps): ReactElement {
  const problem = !!error && <ErrorText>{error}</ErrorText>;
  return (
    <View style={[styles.field, input.multiline && shared.grow]}>
      <Words type="strong">{label}</Words>
      {input.multiline && problem}
      <TextInput
        aria-label={label}
        placeholderTextColor={COLOURS.supporting}
        {...input}
        style={[shared.textBox, styles.box, input.multiline && styles.tall, !!error && styles.invalid]}
      />
      {!input.multiline && problem}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s },
  box: { paddingHorizontal: SPACE.l, paddingVertical: 14 },
  tall: { flexGrow: 1, height: 180, lineHeight: TYPE.body.lineHeight, textAlignVertical: 'top' },
  invalid: { borderColor: COLOURS.red },
});
