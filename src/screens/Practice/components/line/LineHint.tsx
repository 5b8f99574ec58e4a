import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Words } from '../../../../components/basics';
import { useWindowShape } from '../../../../components/layout';
import { SPACE } from '../../../../constants/theme';

/** What to do with a line that has no result yet. On its side, the screen gives this a whole column. */
export function LineHint({ speakable, hidden }: { speakable: boolean; hidden: boolean }): ReactElement {
  const { landscape } = useWindowShape();
  const invitation = hidden
    ? 'Say it by ear, or tap a word to peek.'
    : 'A large dot marks a strong word.\nTap a word to hear it or practise it.';
  return (
    <View style={[shared.centred, styles.hint, landscape && shared.grow]}>
      {landscape && speakable && (
        <>
          <Icon name="mic-outline" colour="blueMark" size={32} />
          <Words type="strong" centred>
            Listen, then say it back
          </Words>
        </>
      )}
      <Words type="supporting" colour="supporting" centred>
        {speakable ? invitation : 'There is nothing to say in this line'}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { gap: SPACE.xs } });
