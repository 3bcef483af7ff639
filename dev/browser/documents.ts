import type { Documents } from '@/services/device';
import { recordHandover } from './phoneStore';

export const documents: Documents = {
  async sharePdf(fileName, html) {
    recordHandover({ kind: 'pdf', fileName, content: html });
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
    frame.addEventListener('load', () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    });
    document.body.append(frame);
  },

  async shareCsv(fileName, text) {
    recordHandover({ kind: 'csv', fileName, content: text });
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
