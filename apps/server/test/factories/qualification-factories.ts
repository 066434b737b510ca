import { getSuccessBody } from './get-success-body.ts';

export function addQualification(tradesperson, code, fields = {}) {
  return getSuccessBody(tradesperson.client.put(`/me/qualifications/${code}`, fields));
}
