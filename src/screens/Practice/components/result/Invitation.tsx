import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Words } from '../../../../components/basics';
import { useWindowShape } from '../../../../components/layout';
import { COLOURS, RADIUS, SPACE } from '../../../../constants/theme';

/** Holds the result's place until there is one, and says how to get it. */
export function Invitation({ speakable }: { speakable: boolean }): ReactElement {
  const { landscape, short } = useWindowShape();
  const roomy = landscape || !short;
  return (
    <View style={[shared.centred, shared.grow, styles.place]}>
      {roomy && <Icon name={speakable ? 'mic-outline' : 'mic-off-outline'} colour="blueMark" size={32} />}
      <Words type={roomy ? 'strong' : 'label'} centred>
        {speakable ? 'Listen, then say it back' : 'There is nothing to say in this line'}
      </Words>
      {speakable && roomy && (
        <Words type="supporting" colour="supporting" centred>
          Your words and stress will show here. A large dot marks a strong word.
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    borderColor: COLOURS.hairline,
    borderRadius: RADIUS.sheet,
    borderStyle: 'dashed',
    borderWidth: 2,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.m,
  },
});
