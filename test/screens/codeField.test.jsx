import '@/src/strings';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import CodeField from '@/src/components/connections/CodeField';

let focused, moves;

const boxes = () => screen.getAllByLabelText('Code');
const shown = () =>
  boxes()
    .map(({ props }) => props.value || '_')
    .join('');

/** Gives each box that the focus went to. As on phones, a box hears of its focus afterwards. */
function movesAfter(event, value) {
  moves = [];
  fireEvent(boxes()[focused], event, value);
  for (const index of moves) fireEvent(boxes()[index], 'focus');
  return moves;
}

beforeEach(() => {
  focused = 0;
  render(<CodeField filled={0} onChange={() => {}} />);
  screen.UNSAFE_getAllByType(TextInput).forEach(({ instance }, index) => {
    instance.focus = () => index !== focused && moves.push((focused = index));
  });
});

test('each digit moves the focus once', () => {
  const all = [...'123456'].map((digit) => movesAfter('changeText', digit));
  expect([all, shown()]).toEqual([[[1], [2], [3], [4], [5], []], '123456']);
});

test('a paste and Backspace move it once', () => {
  expect([movesAfter('changeText', '123'), shown()]).toEqual([[3], '123___']);
  const backspace = { nativeEvent: { key: 'Backspace' } };
  expect([movesAfter('keyPress', backspace), shown()]).toEqual([[2], '12____']);
  expect([movesAfter('changeText', '987654'), shown()]).toEqual([[5], '987654']);
});
