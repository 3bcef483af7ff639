import { undoOfOverrides } from '@hourwell/core';
import { afterEach, expect, jest, test } from '@jest/globals';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useSignOut } from '@/components/auth/useSignOut';
import { useQuestions } from '@/components/dialogs/ask';
import { useAct } from '@/components/sync/useAct';
import { hideToast, useToast } from '@/components/toasts';
import { ServicesContext } from '@/services/services';
import { StoresProvider } from '@/stores/StoresProvider';
import { useCommands } from '@/stores/useCommands';
import { useRows } from '@/stores/useRows';
import { useServerRead } from '@/stores/useServerRead';
import { useSignedIn } from '@/stores/useSession';
import { FakeServer, makeFakeServices, signInOn } from '../fake';

const eventually = (check) => waitFor(check, { timeout: 30_000 });

function SignedIn({ children }) {
  return useSignedIn() && children;
}

async function renderSignedIn(server, useHook, initialProps) {
  const services = makeFakeServices(server);
  await signInOn(services, server.practice.me);
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <StoresProvider>
        <SignedIn>{children}</SignedIn>
      </StoresProvider>
    </ServicesContext>
  );
  const rendered = renderHook(useHook, { wrapper, initialProps });
  await eventually(() => expect(rendered.result.current).toBeTruthy());
  return { ...rendered, services };
}

afterEach(hideToast);

test('a component is drawn again only when what it reads has changed', async () => {
  const server = new FakeServer();
  const { me, booking, newId } = server.practice;
  const drawn = jest.fn();
  const { result } = await renderSignedIn(server, function useDays() {
    drawn();
    const days = useRows((rows) =>
      rows.where('appointments', 'practitionerId', me.id).map(({ day }) => day),
    );
    return { days, ...useCommands() };
  });

  await act(async () => result.current.issue('addClient', { id: newId(), name: 'Tomas Berg' }));
  expect(drawn).toHaveBeenCalledTimes(1);
  await act(async () => result.current.issue('book', booking('2027-01-11 10:00')));
  expect(drawn).toHaveBeenCalledTimes(2);
  expect(result.current.days).toEqual(['2027-01-11']);
});

test('a slow answer to an earlier query does not replace the current one', async () => {
  const server = new FakeServer();
  server.answers.set('/reports', ({ month }) => ({ month }));
  const useReport = (month) => useServerRead('/reports', { month });
  const { result, rerender, services } = await renderSignedIn(server, useReport, 1);
  await eventually(() => expect(result.current.body).toEqual({ month: 1 }));

  const answerSecond = services.network.delay('read');
  await act(async () => rerender(2));
  expect(result.current).toMatchObject({ status: 'loading', body: undefined });
  await act(async () => rerender(3));
  await act(async () => answerSecond());
  expect(result.current).toMatchObject({ status: 'fresh', body: { month: 3 } });
});

test('an action offers Undo, and a refused one says why', async () => {
  const server = new FakeServer();
  const { at, booking, newId } = server.practice;
  const { result } = await renderSignedIn(server, useAct);
  const lunch = {
    id: newId(),
    kind: 'blocked',
    start: at('2027-01-11 12:00'),
    end: at('2027-01-11 13:00'),
  };
  const undo = ([changes], before) => ({
    type: 'restoreOverrides',
    input: undoOfOverrides(before, changes),
  });

  await act(async () =>
    result.current({ type: 'addOverride', input: lunch }, { done: 'Blocked', undo }),
  );
  const { action } = useToast.getState().toast;
  await act(async () => result.current({ type: 'book', input: booking('2027-01-11 12:00') }));
  expect(useToast.getState().toast.text).toBe('12:00–13:00 is blocked.');

  await act(async () => action.onPress());
  await eventually(() => expect(server.applied).toHaveLength(2));
  expect(server.practice.rows.all('slotOverrides')).toEqual([]);
});

test('signing out warns of unsent changes before it wipes them', async () => {
  const server = new FakeServer();
  const { result, services } = await renderSignedIn(server, function useBoth() {
    return { signOut: useSignOut(), ...useCommands() };
  });
  const queued = () => services.database.getAllAsync('SELECT place FROM queue');
  await act(async () => {
    services.network.setOnline(false);
    result.current.issue('book', server.practice.booking('2027-01-11 10:00'));
    result.current.signOut();
  });

  const [question] = useQuestions.getState().waiting;
  expect(question.warnings).toEqual(['1 change has not been sent. It will be lost.']);
  expect(await queued()).toHaveLength(1);
  await act(async () => question.answer(0));
  await eventually(async () => expect(await queued()).toEqual([]));
});
