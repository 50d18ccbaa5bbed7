import { post } from '../../shared/bridge';
import { createOverlay } from '../overlay';
import { createSearch } from './search';

/** Gives the function that takes the app's `find` messages for one terminal. */
export function createFind(terminal) {
  const search = createSearch(terminal, (found) => {
    post('found', found);
    redraw();
  });
  const redraw = createOverlay(terminal, 'matches', () =>
    search.inView().map((match) => ({ ...match, className: match.isCurrent ? 'current' : '' })),
  );

  return ({ text, forwards }) => {
    search.find(text, forwards);
    redraw();
  };
}
