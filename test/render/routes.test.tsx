import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { AppRoot } from '@/AppRoot';
import { makeFakeServices, signInOn } from '../fake';
import { aBusyDay } from './busyDay';
import { routeFiles } from './routeFolder';

jest.mock('@/navigation/routeFiles', () => jest.requireActual('./routeFolder'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `hourwell://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: () => ({ remove() {} }),
}));

const screens = routeFiles
  .keys()
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map((file) => ({ file, Screen: routeFiles(file).default }));

/** Grids, pagers and charts draw nothing until they are told their size. */
function layOut(measured) {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  )) {
    if (!measured.has(view)) view.props.onLayout({ nativeEvent, persist() {} });
    measured.add(view);
  }
}

async function startAt(address, services) {
  jest.mocked(getLinkingURL).mockReturnValue(`hourwell://${address}`);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`hourwell://${address}`);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  render(<AppRoot services={services} onReady={() => {}} />);
  const measured = new Set();
  // Fonts, the stored session, the route and the screen's own reads each wait for the one before.
  for (let stage = 0; stage < 6; stage++) {
    await act(async () => layOut(measured));
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

afterEach(() => jest.useRealTimers());

test.each(screens)(
  '$file is drawn with a heading and without complaint',
  async ({ file, Screen }) => {
    const { server, addressOf } = aBusyDay();
    // A new route with a parameter needs a line among the examples.
    expect(addressOf(file)).not.toContain('[');
    const services = makeFakeServices(server);
    if (file.includes('(practice)')) await signInOn(services, server.practice.me);
    const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

    await startAt(addressOf(file), services);

    expect(screen.UNSAFE_queryByType(Screen)).not.toBeNull();
    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
    // Android crashes on such a path.
    expect(screen.UNSAFE_root.findAll(({ props }) => /NaN|Infinity/.test(props.d)).length).toBe(0);
    expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
  },
);

test.each([
  ['/', /^Ayla Demir, 14:00–15:00/],
  ['/requests', /Accept/],
  ['/reports', /^Completed/],
])('%s gets as far as its grid, list or charts', async (address, name) => {
  const { server } = aBusyDay();
  const services = makeFakeServices(server);
  await signInOn(services, server.practice.me);
  await startAt(address, services);
  expect(screen.queryAllByLabelText(name).length).toBeGreaterThan(0);
});

test('a screen reader steps through the weeks of the line chart, and opens one', async () => {
  const { server } = aBusyDay();
  const services = makeFakeServices(server);
  await signInOn(services, server.practice.me);
  const rowsAskedFor = jest.fn(() => ({ rows: [], count: 0, amount: 0, next: null }));
  server.answers.set('/reports/rows', rowsAskedFor);
  await startAt('/reports', services);
  const chart = () => screen.getByRole('adjustable', { name: /^Line chart/ });
  const perform = (actionName) =>
    act(async () => fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName } }));

  expect(chart()).toHaveAccessibilityValue({ text: /^4–10 Jan, So far, €400,/ });
  await perform('increment');
  expect(chart()).toHaveAccessibilityValue({ text: /^11–17 Jan, Still to come, €0,/ });
  for (let step = 0; step < 3; step++) await perform('decrement');
  expect(chart()).toHaveAccessibilityValue({ text: /^1–3 Jan, Part of a week, €0,/ });
  await perform('activate');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(rowsAskedFor.mock.calls[0][0]).toMatchObject({ from: '2027-01-01', to: '2027-01-03' });
});
