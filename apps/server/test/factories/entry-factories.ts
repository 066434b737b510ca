import { getSuccessBody } from './get-success-body.ts';

export const ENTRY_INPUTS = {
  experience: { role: 'Pipe welder', employer: 'Stocznia Północ', startDate: '2015-03-01', endDate: '2019-08-31' },
  education: {
    school: 'Technikum Okrętowe',
    qualification: 'Ship fitter',
    startDate: '2010-09-01',
    endDate: '2014-06-30',
  },
};

export function createEntry(tradesperson, kind, fields = {}) {
  return getSuccessBody(tradesperson.client.post(`/me/${kind}-entries`, { ...ENTRY_INPUTS[kind], ...fields }));
}
