import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { shared, Words } from '../basics';
import { Button } from '../controls';

interface TimingQuestion {
  askToKeep(): Promise<boolean>;
  /** A sheet's content, while an answer is awaited. */
  question: ReactElement | null;
  keep(): void;
}

/** Asks whether the learner's timing changes stay with a new video. With no one left to answer, they do. */
export function useTimingQuestion(): TimingQuestion {
  const [asked, setAsked] = useState<{ answer: (keep: boolean) => void } | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      asked?.answer(true);
    };
  }, [asked]);

  const keep = (): void => asked?.answer(true);
  return {
    keep,
    askToKeep: async () =>
      !isMounted.current ||
      new Promise<boolean>((answer) => setAsked({ answer })).finally(() => setAsked(null)),
    question: asked && (
      <>
        <Words>
          This video is not the same length as the old one, so the subtitle times that you set by hand may not
          fit it.
        </Words>
        <View style={shared.row}>
          <Button label="Keep times" kind="outline" onPress={keep} style={shared.fill} />
          <Button label="Reset times" kind="danger" onPress={() => asked.answer(false)} style={shared.fill} />
        </View>
      </>
    ),
  };
}
