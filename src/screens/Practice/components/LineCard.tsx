import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill, shared, Words } from '../../../components/basics';
import { useWindowShape } from '../../../components/layout';
import { FilmView, LineText } from '../../../components/movie';
import { COLOURS, RADIUS, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import { countOf } from '../../../features/format';
import type { Line } from '../../../types/library';
import type { Original } from '../hooks/useOriginal';

interface LineCardProps {
  line: Line;
  /** Null when there is no picture to show. */
  original: Original | null;
  children: ReactNode;
}

/** Past this many characters the full size would push the controls out of view. */
const LONG_LINE = 70;

/** The picture, the line and its translation, above the controls for hearing it. */
export function LineCard({ line, original, children }: LineCardProps): ReactElement {
  const { landscape, short } = useWindowShape();
  const korean = useSettings().settings.subtitleLang === 'ko';
  const thumbnail = !!original && landscape && short;
  const long = line.textEn.length > LONG_LINE;
  const type = short && long ? 'strong' : short || long ? 'header' : 'line';

  return (
    <View style={shared.card}>
      <View style={thumbnail && styles.sideBySide}>
        {original && (
          <View
            style={[
              styles.picture,
              thumbnail ? styles.thumbnail : styles.banner,
              thumbnail && long && styles.stamp,
            ]}
          >
            <FilmView player={original.player} />
            {original.passes > 0 && (
              <View
                accessible
                role="img"
                aria-label={`Played ${countOf(original.passes, 'time')}`}
                style={styles.passes}
              >
                <Pill tone="overPicture" text={`×${original.passes}`} />
              </View>
            )}
          </View>
        )}
        <View style={[styles.text, thumbnail && shared.fill]}>
          <LineText text={line.textEn} type={type} centred={!thumbnail} />
          {korean && !!line.textKo && (
            <Words type={short ? 'supporting' : 'body'} colour="supporting" centred={!thumbnail}>
              {line.textKo}
            </Words>
          )}
          {original && !original.range && (
            <Words type="supporting" colour="red" centred={!thumbnail}>
              This subtitle lies outside the video. Check the subtitle timing.
            </Words>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { alignItems: 'center', flexDirection: 'row', paddingLeft: SPACE.m },
  picture: { aspectRatio: 16 / 9, backgroundColor: COLOURS.cinema, overflow: 'hidden' },
  banner: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, width: '100%' },
  thumbnail: { borderRadius: RADIUS.thumbnail, marginVertical: SPACE.m, width: '42%' },
  stamp: { width: '24%' },
  passes: { bottom: SPACE.s, left: SPACE.s, position: 'absolute' },
  text: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});
