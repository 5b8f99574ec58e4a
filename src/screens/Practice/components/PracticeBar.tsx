import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Tappable, Words, type IconName } from '../../../components/basics';
import { IconButton, MenuRow } from '../../../components/controls';
import { Sheet, TopBar } from '../../../components/layout';
import { StarButton } from '../../../components/movie';
import { SPACE } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import type { Line, Movie } from '../../../types/library';
import { useStack } from '../../navigation/routes';
import type { Practice } from '../hooks/usePractice';
import { TimingSheet } from '../timing';

interface PracticeBarProps {
  practice: Practice;
  movie: Movie;
  line: Line;
  /** There is a video whose subtitles could be shifted. */
  adjustable: boolean;
}

interface SwitchRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

function SwitchRow({ on, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Tappable role="switch" aria-label={row.label} aria-checked={on} repeatable onPress={() => onChange(!on)}>
      <MenuRow {...row}>
        <Icon name={on ? 'checkbox' : 'square-outline'} colour={on ? 'blueFill' : 'supporting'} size={24} />
      </MenuRow>
    </Tappable>
  );
}

/** Practice's top bar: where the learner is, the star, and the menu. */
export function PracticeBar({ practice, movie, line, adjustable }: PracticeBarProps): ReactElement {
  const { position, total } = practice.steps;
  const { settings, changeSettings } = useSettings();
  const navigation = useStack();
  const [sheet, setSheet] = useState<'menu' | 'timing' | null>(null);
  const close = (): void => setSheet(null);

  function openMenu(): void {
    practice.session.interrupt();
    setSheet('menu');
  }

  /** Like every control, the star ends a take or a hands-free run. The touch still goes on to it. */
  function onStarTouched(): boolean {
    practice.session.interrupt();
    return false;
  }

  function openAllLines(): void {
    close();
    navigation.popTo('LineList', { movieId: movie.id });
  }

  const actions = (
    <>
      <View onStartShouldSetResponderCapture={onStarTouched}>
        <StarButton line={line} />
      </View>
      <IconButton icon="ellipsis-horizontal" label="Practice menu" onPress={openMenu} />
    </>
  );

  return (
    <TopBar actions={actions}>
      <View style={styles.title}>
        <Words type="strong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={shared.shrink}>
          {movie.title}
        </Words>
        <Words
          type="supporting"
          colour="supporting"
          role="heading"
          aria-label={`Line ${position} of ${total}`}
          maxFontSizeMultiplier={1.3}
          style={styles.place}
        >
          · {position} of {total}
        </Words>
      </View>
      {sheet === 'menu' && (
        <Sheet title="Practice" onClose={close}>
          <View>
            {movie.hasKorean && (
              <SwitchRow
                icon="language"
                label="Korean translation"
                on={settings.subtitleLang === 'ko'}
                onChange={(on) => changeSettings({ subtitleLang: on ? 'ko' : 'en' })}
              />
            )}
            <SwitchRow
              icon="eye-off-outline"
              label="Hide text"
              detail="Until the result shows"
              on={settings.hideText}
              onChange={(hideText) => changeSettings({ hideText })}
            />
            {adjustable && (
              <MenuRow icon="options-outline" label="Subtitle timing" onPress={() => setSheet('timing')} />
            )}
            <MenuRow icon="list" label="All lines" onPress={openAllLines} />
          </View>
        </Sheet>
      )}
      {sheet === 'timing' && <TimingSheet movie={movie} line={line} onClose={close} />}
    </TopBar>
  );
}

const styles = StyleSheet.create({
  title: { alignItems: 'baseline', flexDirection: 'row', gap: SPACE.xs },
  place: { flexShrink: 0 },
});
