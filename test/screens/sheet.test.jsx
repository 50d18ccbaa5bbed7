import '@/src/strings';
import BottomSheet from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { Sheet, SheetHost } from '@/src/components/kit';

const reportOfSlideOut = () => screen.UNSAFE_getByType(BottomSheet).props.onClose;

test("a reopened sheet is closed by its own slide out, and not by the last opening's", () => {
  const onClose = jest.fn();
  const sheet = (open) => <Sheet title="Stop?" open={open} onClose={onClose} />;
  render(sheet(true), { wrapper: SheetHost });
  const lateReport = reportOfSlideOut();
  screen.rerender(sheet(false));
  screen.rerender(sheet(true));

  lateReport();
  expect(onClose).not.toHaveBeenCalled();
  reportOfSlideOut()();
  expect(onClose).toHaveBeenCalledTimes(1);
});
