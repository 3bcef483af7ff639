export { openAdmin } from './admin/admin.module';
export type { Admin, AppliedSetup, BusinessSetup } from './admin/admin.service';
export { createServer, type RunningServer, type ServerParts } from './create-server';
export { smtpMailer, type Mail, type Mailer } from './mail/mailer';
export type { Settings } from './settings';
