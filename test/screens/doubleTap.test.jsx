import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '@/src/components/kit';

let clock = 0;
const tapAfter = (ms, name, pageY) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp: (clock += ms),
    nativeEvent: { pageX: 100, pageY },
  });

test.each([
  ['is ignored on a control that took the place of the first', { ms: 120, y: 304 }, 0],
  ['counts after a pause', { ms: 400, y: 304 }, 1],
  ['counts somewhere else', { ms: 120, y: 350 }, 1],
  ['counts on another screen', { ms: 120, y: 304, navigation: {} }, 1],
])('a second tap %s', (_, { ms, y, navigation }, presses) => {
  const onPress = jest.fn();
  render(
    <>
      <Button label="Sign out" />
      <NavigationContext value={navigation}>
        <Button label="Forget password" onPress={onPress} />
      </NavigationContext>
    </>,
  );
  tapAfter(1000, 'Sign out', 300);
  tapAfter(ms, 'Forget password', y);
  expect(onPress).toHaveBeenCalledTimes(presses);
});
