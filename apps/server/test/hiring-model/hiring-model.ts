// The product's rules, stated independently of the implementation: this file imports nothing.

const APPLICATION_ACCESS_DAY_COUNT = 180;
const TRANSITIONS = {
  company: { submitted: ['shortlisted', 'accepted', 'rejected'], shortlisted: ['accepted', 'rejected'] },
  tradesperson: { submitted: ['withdrawn'], shortlisted: ['withdrawn'] },
};

export const ROLES = ['company', 'tradesperson'];
export const STATUSES = ['submitted', 'shortlisted', 'accepted', 'rejected', 'withdrawn'];

export function createModel() {
  return {
    dayIndex: 0,
    applications: [],
    /** `hidden` unless set to `verified_companies` or `all_companies`. */
    visibilityByUserId: new Map(),
    /** The keys of `getBlockKey`. */
    blockKeys: new Set(),
    closedOfferIds: new Set(),
    suspendedUserIds: new Set(),
    verifiedCompanyIds: new Set(),
  };
}

export function getBlockKey(blocker, blockedUser) {
  return `${blocker.id} blocks ${blockedUser.id}`;
}

export function isLegalTransition(role, fromStatus, toStatus) {
  return TRANSITIONS[role][fromStatus]?.includes(toStatus) ?? false;
}

export function listApplications(model, { company, tradesperson }) {
  return model.applications.filter((item) => item.company === company && item.tradesperson === tradesperson);
}

export function canInteract(model, { company, tradesperson }) {
  return (
    !model.suspendedUserIds.has(company.id) &&
    !model.suspendedUserIds.has(tradesperson.id) &&
    !model.blockKeys.has(getBlockKey(company, tradesperson)) &&
    !model.blockKeys.has(getBlockKey(tradesperson, company))
  );
}

export function hasSearchAccess(model, parties) {
  const visibility = model.visibilityByUserId.get(parties.tradesperson.id);
  const isVerified = model.verifiedCompanyIds.has(parties.company.id);
  const isVisible = visibility === 'all_companies' || (visibility === 'verified_companies' && isVerified);
  return isVisible && canInteract(model, parties);
}

export function hasApplicationAccess(model, parties) {
  const hasCurrentApplication = listApplications(model, parties).some(
    ({ statuses, changeDayIndex }) =>
      statuses.at(-1) !== 'withdrawn' && model.dayIndex - changeDayIndex < APPLICATION_ACCESS_DAY_COUNT,
  );
  return hasCurrentApplication && canInteract(model, parties);
}

export function hasProfileAccess(model, parties) {
  return hasSearchAccess(model, parties) || hasApplicationAccess(model, parties);
}

/** Returns whether the transition is legal, and records it if so. */
export function changeStatus(model, application, role, toStatus) {
  const isLegal = isLegalTransition(role, application.statuses.at(-1), toStatus);
  if (isLegal) {
    application.statuses.push(toStatus);
    application.changeDayIndex = model.dayIndex;
  }
  return isLegal;
}
