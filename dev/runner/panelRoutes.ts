import fastify from 'fastify';
import type { Admin } from '../../server/src/index';
import type { Signal } from '../browser/signal';
import type { CaughtMail, PlatformAccount, SampleFile } from '../panel/panelData';
import { siteAt, type Site } from './gateway';

interface Parts {
  admin: Admin;
  file: SampleFile;
  inbox: CaughtMail[];
  serverUrl: string;
  setSignal: (signal: Signal) => void;
}

/** The business file, with whatever the panel has changed since it was loaded. */
async function currentFile(admin: Admin, file: SampleFile): Promise<SampleFile> {
  const setup = await admin.findSetup(file.key);
  const { canAddPayment, canDeletePayment } = setup?.business ?? file;
  const practitioners = file.practitioners.map((person) => {
    const { role, active } = setup?.practitioners.find(({ key }) => key === person.key) ?? person;
    return { ...person, role, active };
  });
  return { ...file, canAddPayment, canDeletePayment, practitioners };
}

/** Adds what the panel needs, under `/panel`, to the app's pages. */
export async function withPanelRoutes(
  pages: Site,
  { admin, file, inbox, serverUrl, setSignal }: Parts,
): Promise<Site> {
  const key = await admin.issueKey(file.key);
  const server = siteAt(serverUrl);
  const routes = fastify()
    .get('/panel/mail', async () => inbox)
    .get('/panel/platform', async (): Promise<PlatformAccount> => ({
      key,
      file: await currentFile(admin, file),
    }))
    .put<{ Body: Signal }>('/panel/signal', async ({ body }) => {
      setSignal(body);
      return body;
    });
  await routes.ready();

  return {
    upgrade: pages.upgrade,
    serve(request, response) {
      if (!request.url?.startsWith('/panel/')) return pages.serve(request, response);
      if (!request.url.startsWith('/panel/v1/')) return routes.routing(request, response);
      // The platform reaches the server whatever the phone's signal.
      request.url = request.url.slice('/panel'.length);
      return server.serve(request, response);
    },
  };
}
