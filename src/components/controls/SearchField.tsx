import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLOURS, SPACE, TARGET } from '../../constants/theme';
import { Icon, shared } from '../basics';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** A search box that fills its row, with a button to empty it. */
export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={COLOURS.supporting}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChange}
        style={[shared.textBox, styles.box, value !== '' && styles.clearable]}
      />
      <View style={styles.icon}>
        <Icon name="search" colour="supporting" size={18} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          colour="supporting"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, justifyContent: 'center' },
  box: { minHeight: TARGET, paddingLeft: 36, paddingRight: SPACE.s },
  clearable: { paddingRight: TARGET },
  icon: { left: SPACE.m, pointerEvents: 'none', position: 'absolute' },
  clear: { position: 'absolute', right: 0 },
});
