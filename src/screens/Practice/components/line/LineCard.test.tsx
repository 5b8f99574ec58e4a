import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { scoreOf } from '../../../../../tests/fakes/results';
import { LineCard } from './LineCard';
import { Marked } from './Marked';

jest.mock('./Marked', () => ({ Marked: jest.fn(jest.requireActual('./Marked').Marked) }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');

const LINE = 'The last train leaves in five minutes.';

function litWord() {
  const listeners = new Set();
  let position = null;
  return {
    current: () => position,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    moveTo(next) {
      position = next;
      act(() => listeners.forEach((listener) => listener()));
    },
  };
}

test('moving the light redraws only the word that it leaves and the one that it reaches', () => {
  const lit = litWord();
  render(<LineCard text={LINE} result={null} lit={lit} />);
  lit.moveTo(1);
  Marked.mockClear();
  lit.moveTo(2);
  expect(Marked.mock.calls.map(([{ runs }]) => runs[0].text)).toEqual(['last', 'train']);
});

test('redrawing the screen redraws no word, yet a tap reaches the newest handler', () => {
  const card = { text: LINE, result: null, lit: litWord() };
  const onWord = jest.fn();
  render(<LineCard {...card} onWord={jest.fn()} />);
  Marked.mockClear();
  screen.rerender(<LineCard {...card} onWord={onWord} />);
  expect(Marked).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('train'), { nativeEvent: {} });
  expect(onWord).toHaveBeenCalledWith(expect.objectContaining({ text: 'train', position: 2 }));
});

test('during the next take a short line keeps its marks, and a long one makes room to be read', () => {
  const retrying = (text) => (
    <LineCard text={text} result={{ score: scoreOf(text), awaiting: 'Listening…' }} lit={litWord()} />
  );
  render(retrying(LINE));
  expect(screen.queryAllByLabelText(/correct/)).toHaveLength(7);
  screen.rerender(retrying(`${LINE} ${LINE}`));
  expect(screen.queryAllByLabelText(/correct/)).toHaveLength(0);
});

test('hidden words are kept from eyes and screen readers until there is a result', () => {
  const card = { text: LINE, hidden: true, lit: litWord() };
  render(<LineCard {...card} result={null} />);
  expect(screen.getAllByLabelText('Hidden word')).toHaveLength(7);
  expect(screen.queryByText(/train/)).toBeNull();

  screen.rerender(
    <LineCard
      {...card}
      result={{ score: scoreOf(LINE, { expected: '001', user: '0' }), earlierBest: null }}
    />,
  );
  expect(screen.getByLabelText('train, correct, expected strong, yours weak')).toHaveTextContent('train');
});

test.each([
  [79, 1],
  [80, 0],
  [null, 0],
])('80 after a best of %s is celebrated %i times', (earlierBest, badges) => {
  render(<LineCard text={LINE} result={{ score: scoreOf(LINE), earlierBest }} lit={litWord()} />);
  expect(screen.queryAllByText('New best')).toHaveLength(badges);
});
