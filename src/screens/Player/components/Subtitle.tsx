import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Words } from '../../../components/basics';
import { SPACE } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';

/** The words over the picture, with their Korean when that is switched on. A long line at a large size scrolls. */
export function Subtitle({ text, korean }: { text: string; korean?: string | null }): ReactElement {
  const { subtitleLang } = useSettings().settings;
  return (
    <ScrollView style={styles.scroller} contentContainerStyle={styles.lines} alwaysBounceVertical={false}>
      <Words type="dialogTitle" colour="onFill" centred>
        {text}
      </Words>
      {subtitleLang === 'ko' && !!korean && (
        <Words colour="onFill" centred>
          {korean}
        </Words>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  lines: { gap: SPACE.xs, paddingBottom: SPACE.s },
});
