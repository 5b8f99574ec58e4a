import { useNavigationState } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { Line } from '../../../types/library';
import { followTopRow, type TopRow } from './topRow';

type KeptPlace = TopRow<Line>['props'] & { key: string };

/**
 * Props that keep a list at its top row when `layout` changes, and bring it to the line that Practice left
 * off at. Rows out of view keep their old heights, so the list is started afresh at that row, not scrolled.
 */
export function useKeptPlace(lines: Line[], lastLineId: string | null, layout: string): KeptPlace {
  const lastIndex = useMemo(() => lines.findIndex(({ id }) => id === lastLineId), [lines, lastLineId]);
  const follow = (index: number): TopRow<Line> => followTopRow(clamp(index, 0, lines.length - 1));
  const [start, setStart] = useState(() => ({ layout, count: 0, top: follow(lastIndex) }));
  const startAt = (index: number): void => setStart({ layout, count: start.count + 1, top: follow(index) });
  if (layout !== start.layout) startAt(start.top.index());

  const showLastLine = useEffectEvent(() => {
    if (!start.top.isInView(lastIndex)) startAt(lastIndex);
  });
  const practising = useNavigationState(({ routes, index }) => routes[index].name === 'Practice');
  const hasPractised = useRef(false);
  useEffect(() => {
    if (practising) hasPractised.current = true;
    if (practising || !hasPractised.current) return;
    const frame = requestAnimationFrame(() => {
      hasPractised.current = false;
      showLastLine();
    });
    return () => cancelAnimationFrame(frame);
  }, [practising]);

  return { key: `start ${start.count}`, ...start.top.props };
}
