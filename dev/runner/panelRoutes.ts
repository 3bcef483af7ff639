import fastify from 'fastify';
import type { Admin } from '../../server/src/index';
import type { Signal } from '../browser/signal';
import type { CaughtMail, PlatformAccount, SampleFile } from '../panel/panelData';
import { SAMPLE_KEY, readBusinessFile } from '../sample/businessFile';
import { siteAt, type Site } from './gateway';

interface Parts {
  admin: Admin;
  inbox: CaughtMail[];
  serverUrl: string;
  setSignal: (signal: Signal) => void;
}

/** The sample's business file, with whatever the panel has changed since it was loaded. */
async function currentFile(admin: Admin): Promise<SampleFile> {
  const file = readBusinessFile() as SampleFile;
  const setup = await admin.findSetup(SAMPLE_KEY);
  const { canAddPayment, canDeletePayment } = setup?.business ?? file;
  const practitioners = file.practitioners.map((person) => {
    const { role, active } = setup?.practitioners.find(({ key }) => key === person.key) ?? person;
    return { ...person, role, active };
  });
  return { ...file, canAddPayment, canDeletePayment, practitioners };
}

/** Adds what the panel needs, under `/dev`, to the app's pages. */
export async function withPanelRoutes(
  pages: Site,
  { admin, inbox, serverUrl, setSignal }: Parts,
): Promise<Site> {
  const key = await admin.issueKey(SAMPLE_KEY);
  const server = siteAt(serverUrl);
  const routes = fastify()
    .get('/dev/mail', async () => inbox)
    .get('/dev/platform', async (): Promise<PlatformAccount> => ({
      key,
      file: await currentFile(admin),
    }))
    .put<{ Body: Signal }>('/dev/signal', async ({ body }) => {
      setSignal(body);
      return body;
    });
  await routes.ready();

  return {
    upgrade: pages.upgrade,
    serve(request, response) {
      if (!request.url?.startsWith('/dev/')) return pages.serve(request, response);
      if (!request.url.startsWith('/dev/v1/')) return routes.routing(request, response);
      // The platform reaches the server whatever the phone's signal.
      request.url = request.url.slice('/dev'.length);
      return server.serve(request, response);
    },
  };
}
