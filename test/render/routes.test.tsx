import { screen } from '@testing-library/react-native';
import { makeFakeServices, signInOn } from '../fake';
import { aBusyDay } from './busyDay';
import { renderApp } from './renderApp';
import { routeFiles } from './routeFolder';

const screens = routeFiles
  .keys()
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map((file) => ({ file, Screen: routeFiles(file).default }));

test.each(screens)(
  '$file is drawn with a heading and without complaint',
  async ({ file, Screen }) => {
    const { server, addressOf } = aBusyDay();
    // A new route with a parameter needs a line among the examples.
    expect(addressOf(file)).not.toContain('[');
    const services = makeFakeServices(server);
    if (file.includes('(practice)')) await signInOn(services, server.practice.me);
    const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

    await renderApp(addressOf(file), services);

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
  await renderApp(address, services);
  expect(screen.queryAllByLabelText(name).length).toBeGreaterThan(0);
});
