import type { ReactElement } from 'react';

import { IconButton } from '../../../components/controls';

interface PlayButtonsProps {
  /** Counts from 0, and equals `count` once the list has ended. */
  position: number;
  count: number;
  playing: boolean;
  onToggle: () => void;
  onChoose: (position: number) => void;
}

const BUTTON = { colour: 'onFill', repeatable: true } as const;

/** Play or pause, between previous and next. */
export function PlayButtons({
  position,
  count,
  playing,
  onToggle,
  onChoose,
}: PlayButtonsProps): ReactElement {
  const skippingTo = (target: number) => ({
    disabled: target < 0 || target >= count,
    onPress: () => onChoose(target),
  });

  return (
    <>
      <IconButton {...BUTTON} icon="play-skip-back" label="Previous line" {...skippingTo(position - 1)} />
      {position < count ? (
        <IconButton
          {...BUTTON}
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={onToggle}
        />
      ) : (
        <IconButton {...BUTTON} icon="refresh" label="Play again" {...skippingTo(0)} />
      )}
      <IconButton {...BUTTON} icon="play-skip-forward" label="Next line" {...skippingTo(position + 1)} />
    </>
  );
}
