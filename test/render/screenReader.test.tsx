import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Switch } from 'react-native';
import { makeFakeServices, signInOn } from '../fake';
import { aBusyDay } from './busyDay';
import { renderApp } from './renderApp';

async function renderSignedIn(path) {
  const { server } = aBusyDay();
  const screenReader = {
    announceText: jest.fn(),
    focusView: jest.fn(),
    isVoiceOverEnabled: async () => true,
  };
  const services = makeFakeServices(server, { screenReader });
  await signInOn(services, server.practice.me);
  await renderApp(path, services);
  return { server, screenReader };
}

async function dispatchEvent(label, eventName, ...eventData) {
  await act(async () => fireEvent(screen.getByLabelText(label), eventName, ...eventData));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

const performAction = (label, actionName) =>
  dispatchEvent(label, 'accessibilityAction', { nativeEvent: { actionName } });

test('the line chart is adjusted week by week', async () => {
  await renderSignedIn('/reports');
  const getChart = () => screen.getByRole('adjustable', { name: /^Line chart/ });

  expect(getChart()).toHaveAccessibilityValue({ text: /^4–10 Jan, So far, €400,/ });
  await performAction(/^Line chart/, 'increment');
  expect(getChart()).toHaveAccessibilityValue({ text: /^11–17 Jan, Still to come, €0,/ });
});

test.each([
  ['TalkBack', () => performAction(/^Line chart/, 'activate')],
  ['VoiceOver', () => dispatchEvent(/^Line chart/, 'accessibilityTap')],
])("%s's double tap on the line chart opens the selected week", async (_name, activateChart) => {
  const { server } = await renderSignedIn('/reports');
  const readRows = jest.fn(() => ({ rows: [], count: 0, amount: 0, next: null }));
  server.answers.set('/reports/rows', readRows);

  await performAction(/^Line chart/, 'decrement');
  await activateChart();

  expect(readRows.mock.calls[0][0]).toMatchObject({ from: '2027-01-01', to: '2027-01-03' });
});

test('an accessibility action moves a session', async () => {
  await renderSignedIn('/');
  await performAction(/^Ayla Demir, 14:00–15:00/, 'Move to the free time after');
  await dispatchEvent('Move', 'press');
  expect(screen.getByLabelText(/^Ayla Demir, 14:30–15:30/)).toBeOnTheScreen();
});

test('accessibility actions select and block time', async () => {
  const { server } = await renderSignedIn('/');
  await performAction(/^Sunday 10 January/, 'Next week');
  await performAction('10:00, Free', 'Block or free time');
  await performAction('End of the selection', 'increment');
  await performAction('Start of the selection', 'decrement');
  await dispatchEvent('Block 09:30–11:00', 'press');

  expect(server.practice.rows.all('slotOverrides').at(-1)).toMatchObject({
    start: server.practice.at('2027-01-17 09:30'),
    end: server.practice.at('2027-01-17 11:00'),
  });
});

test('a dialog takes the focus', async () => {
  const { screenReader } = await renderSignedIn('/');
  await performAction(/^Ayla Demir, 14:00–15:00/, 'Move to the free time after');
  expect(screenReader.focusView).toHaveBeenCalledTimes(1);
});

test('a sheet takes the focus', async () => {
  const { screenReader } = await renderSignedIn('/appointments/new');
  await dispatchEvent(/^Client:/, 'press');
  expect(screenReader.focusView).toHaveBeenCalledTimes(1);
});

test("VoiceOver chooses an option without the dropdown's modal", async () => {
  await renderSignedIn('/appointments/new');
  await dispatchEvent(/^Client:/, 'press');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();

  await dispatchEvent(/^Ayla Demir/, 'press');
  expect(screen.getByLabelText('Client: Ayla Demir')).toBeOnTheScreen();
});

test('a switch is labelled through the prop that its native view reads', async () => {
  await renderSignedIn('/profile');
  const labels = screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.accessibilityLabel);
  expect(labels).toContain('Event registrations');
});
