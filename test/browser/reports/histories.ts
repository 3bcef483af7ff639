import { addDays, edgeAt } from '@hourwell/core';
import { Dice } from '../../../dev/sample/Dice';
import { addSession } from '../../bench/clinic/sessionRows';
import type { Clinic } from '../support';

export const FORMULA_NAME = '=SUM(A1) <b>Işık</b>';

/**
 * Maya's December: billed 2,800, earned 3,000 (700 of it for November), outstanding 500.
 * November earned 1,000. Jonas earned 400 in December.
 */
export async function arrangeDecember(clinic: Clinic) {
  const ayla = await clinic.addClient('Ayla Demir');
  const odd = await clinic.addClient(FORMULA_NAME);
  const { checkIn, couples, annex, colleague } = clinic;

  async function bill(client, day, place?) {
    const session = await clinic.book(client, `${day} 10:00`, place);
    await clinic.complete(session);
    return clinic.invoice([session], session.end);
  }
  const pay = (invoice, amount, day, method = 'card') =>
    clinic.pay(invoice, amount * 100, { method, paidAt: clinic.at(`${day} 12:00`) });
  const end = async (day, type, input?) =>
    clinic.run(type, { id: (await clinic.book(ayla, `${day} 14:00`)).id, ...input });

  await pay(await bill(ayla, '2026-11-10', { service: couples }), 1000, '2026-11-10');
  await pay(await bill(ayla, '2026-11-30'), 700, '2026-12-02', 'transfer');
  await pay(await bill(odd, '2026-12-08', { service: couples, branch: annex }), 1000, '2026-12-08');
  await pay(await bill(ayla, '2026-12-09'), 700, '2026-12-09');
  await pay(await bill(ayla, '2026-12-22'), 600, '2026-12-22', 'cash');
  await bill(ayla, '2026-12-29', { service: checkIn });
  await end('2026-12-30', 'complete');
  await end('2026-12-14', 'noShow');
  await end('2026-12-15', 'cancel', { by: 'client' });
  await end('2026-12-16', 'cancel', { by: 'practice' });
  await end('2026-12-17', 'cancel', { by: 'practice' });
  await clinic.run('addLeave', {
    id: clinic.newId(),
    from: '2026-12-16',
    to: '2026-12-18',
    reason: 'Flu',
  });

  const tomas = await clinic.addClient('Tomas Berg', { as: colleague });
  await pay(
    await bill(tomas, '2026-12-10', { as: colleague, service: checkIn }),
    400,
    '2026-12-10',
  );
  return { ayla, bill, pay };
}

export const thirtyServices = Array.from({ length: 30 }, (_, index) => ({
  key: `s${index}`,
  name: `Programme ${index + 1}${index % 3 ? '' : ': trauma-focused cognitive behavioural therapy for adolescents and their families'}`,
  durationMin: 60,
  price: (index ** 3 * 1999 + 1) / 100,
}));

/** A session every fourth day from 2022 to 2026, through all of the business's services. */
export async function arrangeFiveYears({ admin, clock }, clinic: Clinic) {
  const { services } = await admin.findSetup(clinic.business.key);
  services.sort((a, b) => a.price - b.price);
  const client = await clinic.addClient(
    'Maximiliana Featherstonehaugh-Cholmondeley of Upper Riverside',
  );
  const rows = { appointments: [], invoices: [], payments: [], notifications: [] };
  const dice = new Dice(parseInt(client.id.slice(0, 7), 16));
  const place = { practitionerId: clinic.me.id, branchId: clinic.main.id, clientId: client.id };
  for (let count = 0; count < 456; count++) {
    const day = addDays('2022-01-03', count * 4);
    const session = {
      day,
      start: edgeAt(day, 600, clinic.main.timezone),
      service: services[(count * 7) % services.length],
      status: count % 13 ? 'completed' : 'noShow',
      paid: count % 41 > 0,
    };
    addSession(rows, dice, { ...place, ...session }, clock());
  }
  await admin.importRows(clinic.business.key, rows);
  return rows;
}
