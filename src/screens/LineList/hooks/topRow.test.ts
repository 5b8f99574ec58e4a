import { Dimensions } from 'react-native';

import { followTopRow } from './topRow';

/** A list of 1,000 rows in a window of 800 points, which takes them to be 200 high until it has measured. */
function mountList(startIndex) {
  const top = followTopRow(startIndex);
  const view = { rowHeight: 200, reported: 0, asked: null };
  top.props.ref({
    getLayout: (index) => ({ y: index * view.rowHeight, height: view.rowHeight }),
    getFirstItemOffset: () => 0,
    getWindowSize: () => ({ height: 800 }),
    getAbsoluteLastScrollOffset: () => view.reported,
    getFirstVisibleIndex: () => Math.floor(view.reported / view.rowHeight),
    scrollToOffset: ({ offset }) => (view.asked = offset),
  });
  function measure(rowHeight) {
    view.rowHeight = rowHeight;
    top.props.onCommitLayoutEffect();
  }
  function reportScroll(y) {
    Object.assign(view, { reported: y, asked: null });
    const sizes = { contentSize: { height: 1000 * view.rowHeight }, layoutMeasurement: { height: 800 } };
    top.props.onScroll({ nativeEvent: { contentOffset: { y }, ...sizes } });
  }
  measure(200);
  return { top, view, measure, reportScroll };
}

test('the top row is the one shown once rows are measured, though no scroll event follows', () => {
  const { top, measure, reportScroll } = mountList(0);
  reportScroll(70_000);
  measure(100);
  expect(top.index()).toBe(700);
});

test('the start row is held however late rows are measured or our own scrolls are reported', () => {
  const { top, view, measure, reportScroll } = mountList(300);
  measure(100);
  expect(view.asked).toBe(30_000);
  reportScroll(60_000);
  expect([top.index(), view.asked]).toEqual([300, 30_000]);
});

test('a start row too near the end to reach the top is still the place', () => {
  const { top, reportScroll } = mountList(999);
  reportScroll(200_000 - 800);
  expect(top.index()).toBe(999);
});

test('even the slowest drag is never pulled back', () => {
  const { top, view, reportScroll } = mountList(300);
  for (let y = 60_000; y <= 60_150; y += 0.5) {
    reportScroll(y);
    expect(view.asked).toBeNull();
  }
  expect(top.index()).toBe(301);
});

test('rows that a rotation moves do not change the place', () => {
  const { top, measure, reportScroll } = mountList(0);
  reportScroll(10_000);
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce({ width: 844 });
  measure(100);
  expect(top.index()).toBe(50);
});
