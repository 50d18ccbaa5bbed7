import { post } from '../shared/bridge';
import { createTab, optionsFrom } from './createTab';
import { fit } from './geometry';

const SPARE_AFTER_MS = 3000;

/** The page's terminals, of which at most one shows. `onViewChange` follows scrolling and selecting. */
export function createTabs(stage, onViewChange) {
  const look = {};
  const byId = new Map();
  let spare;
  let atBottom = true;

  function reportView() {
    const buffer = tabs.active?.terminal.buffer.active;
    const nowAtBottom = !buffer || buffer.viewportY === buffer.baseY;
    if (nowAtBottom !== atBottom) post('scrolled', { atBottom: nowAtBottom });
    atBottom = nowAtBottom;
    onViewChange();
  }

  function build() {
    const tab = createTab(stage, look, tabs.refit);
    tab.terminal.onRender(reportView);
    tab.terminal.onSelectionChange(onViewChange);
    return tab;
  }

  // Building a terminal takes a moment, so one always stands ready.
  const prepareSpare = () => (spare ??= build());

  const tabs = {
    look,
    active: undefined,
    get: (id) => byId.get(id),

    setLook(change) {
      Object.assign(look, change);
      for (const { terminal } of [prepareSpare(), ...byId.values()]) {
        terminal.options = optionsFrom(look);
      }
      tabs.refit();
    },

    open(id) {
      byId.set(id, Object.assign(prepareSpare(), { id }));
      spare = undefined;
      setTimeout(prepareSpare, SPARE_AFTER_MS);
      return byId.get(id);
    },

    close(id) {
      if (tabs.active?.id === id) tabs.show(null);
      byId.get(id).dispose();
      byId.delete(id);
    },

    show(id) {
      tabs.active = byId.get(id);
      byId.forEach((tab) => tab.element.classList.toggle('active', tab === tabs.active));
      tabs.refit();
      reportView();
    },

    refit() {
      if (!tabs.active) return;
      const { id, terminal, element, keepsSize } = tabs.active;
      element.classList.toggle('unfitted', keepsSize());
      if (keepsSize()) return;
      fit(tabs.active);
      post('size', { id, cols: terminal.cols, rows: terminal.rows });
    },
  };
  return tabs;
}
