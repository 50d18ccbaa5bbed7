import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

const now = Math.floor(Date.now() / 1000);

const replies = {
  'GET /nodes/pve1/status': {
    cpuinfo: { model: 'Xeon Gold', sockets: 2 },
    loadavg: ['0.50', '0.40', '0.30'],
    swap: { used: 0, total: 0 },
    pveversion: 'pve-manager/9.1.9/abc',
  },
  'GET /nodes/pve1/rrddata': [0.2, 0.3, undefined, 0.6, 0.4].map((cpu, index) => ({
    time: now - (4 - index) * 60,
    cpu,
  })),
};

test("the Dashboard leads to a node's Summary, its chart and the temperature help", async () => {
  await renderApp({ replies });
  await press(/^Lab/);
  await screen.findByText('All is well');
  expect(screen.getByText('Quorum OK')).toBeOnTheScreen();
  expect(screen.getByText('1/2 guests running')).toBeOnTheScreen();

  await press(/^pve1/);
  for (const fact of ['2 × Xeon Gold', '0.50 · 0.40 · 0.30', 'None', '9.1.9']) {
    expect(await screen.findByText(fact)).toBeOnTheScreen();
  }

  const chart = await screen.findByLabelText('CPU usage. Last hour. The peak was 60%.');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  const [line] = chart.findAll(({ props }) => props.d && props.fill === 'none');
  expect(line.props.d.match(/M/g)).toHaveLength(2);

  expect(await screen.findByText(/^Tap to read it/)).toBeOnTheScreen();
});
