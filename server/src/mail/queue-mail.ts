import type { Transaction } from 'sequelize';
import type { Database } from '../database/database';
import { addJob } from '../jobs/add-job';
import type { Mail } from './mailer';

export const SEND_MAIL = 'sendMail';

/** The mail goes out once the transaction commits, and is retried until the mail server takes it. */
export function queueMail(
  database: Database,
  mail: Mail,
  transaction?: Transaction,
): Promise<void> {
  return addJob(database, { task: SEND_MAIL, payload: mail }, transaction);
}
