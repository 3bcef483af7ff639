import { act, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { AppRoot } from '@/AppRoot';
import { MemoryDatabase } from '../fake';

/** Fonts, the stored session, the route and the screen's own reads each wait for the one before. */
const STARTUP_STAGE_COUNT = 6;

/** Grids, pagers and charts render nothing before their first layout event. */
function dispatchLayoutEvents(measuredViews) {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  )) {
    if (!measuredViews.has(view)) view.props.onLayout({ nativeEvent, persist() {} });
    measuredViews.add(view);
  }
}

/** Renders the whole app on fake timers, as if a link to `path` had launched it. */
export async function renderApp(path, services) {
  jest.mocked(getLinkingURL).mockReturnValue(`hourwell://${path}`);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`hourwell://${path}`);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  render(<AppRoot services={services} onReady={() => {}} />);
  const measuredViews = new Set();
  for (let stage = 0; stage < STARTUP_STAGE_COUNT; stage++) {
    await act(async () => dispatchLayoutEvents(measuredViews));
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

// SQLite's WebAssembly compiles in real time, which fake timers would not wait for.
beforeAll(() => new MemoryDatabase().open());
afterEach(() => jest.useRealTimers());
