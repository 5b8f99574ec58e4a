import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS, RADIUS, SPACE } from '../../constants/theme';
import { announceOnIos, Icon, shared, Words, type Colour, type IconName } from '../basics';

const TONES = {
  note: { fill: 'blueTint', mark: 'blueText', icon: 'information-circle' },
  caution: { fill: 'amberTint', mark: 'amberMark', icon: 'warning' },
  error: { fill: 'redTint', mark: 'red', icon: 'alert-circle' },
} satisfies Record<string, { fill: Colour; mark: Colour; icon: IconName }>;

interface BannerProps {
  tone: keyof typeof TONES;
  title: string;
  detail?: string;
  /** Buttons that deal with it. */
  children?: ReactNode;
}

/** Something the learner should know, and what they can do about it. */
export function Banner({ tone, title, detail, children }: BannerProps): ReactElement {
  const { fill, mark, icon } = TONES[tone];
  const urgent = tone === 'error';
  useEffect(() => announceOnIos(urgent ? title : undefined), [urgent, title]);

  return (
    <View
      role={urgent ? 'alert' : undefined}
      aria-live={urgent ? 'polite' : undefined}
      style={[styles.banner, { backgroundColor: COLOURS[fill] }]}
    >
      <Icon name={icon} colour={mark} size={20} />
      <View style={[shared.fill, styles.text]}>
        <Words type="label">{title}</Words>
        {!!detail && (
          <Words type="supporting" colour="supportingOnTint">
            {detail}
          </Words>
        )}
        {!!children && <View style={[shared.wrappingRow, styles.actions]}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.row, flexDirection: 'row', gap: SPACE.s, padding: SPACE.l },
  text: { gap: SPACE.xs },
  actions: { marginTop: SPACE.xs },
});
