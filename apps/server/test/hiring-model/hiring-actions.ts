import * as fc from 'fast-check';
import { expect } from 'vitest';
import { getSuccessBody } from '../factories/get-success-body.ts';
import { restoreUser, suspendUser, verifyCompany } from '../factories/moderation-factories.ts';
import { canInteract, changeStatus, getBlockKey, STATUSES } from './hiring-model.ts';

const isActive = (model, user) => !model.suspendedUserIds.has(user.id);

/**
 * Each action sends a request, compares the outcome with the model, and updates the model.
 * `parameters` generates its own arguments, `canRun` is its precondition, and `weight` its relative frequency.
 */
export const HIRING_ACTIONS = {
  submitApplication: {
    weight: 4,
    canRun: (model, { tradesperson }) => isActive(model, tradesperson),
    async run(model, { company, tradesperson, offer }) {
      const isRepeated = model.applications.some((item) => item.offer === offer && item.tradesperson === tradesperson);
      const hasConflict = isRepeated || model.closedOfferIds.has(offer.id);

      const input = { offerId: offer.id, coverNote: 'Cover note', attachCv: true };
      const { status, body } = await tradesperson.client.post('/applications', input);

      const expectedStatus = hasConflict ? 409 : 201;
      expect(status).toBe(canInteract(model, { company, tradesperson }) ? expectedStatus : 404);
      if (status === 201) {
        const history = { statuses: ['submitted'], changeDayIndex: model.dayIndex, messages: [] };
        model.applications.push({ id: body.id, company, tradesperson, offer, ...history });
      }
    },
  },

  changeStatus: {
    weight: 5,
    // Withdrawal is the only status change that ends access, so it is generated most often.
    parameters: { applicationIndex: fc.nat(), toStatus: fc.constantFrom(...STATUSES, 'withdrawn', 'withdrawn') },
    canRun: (model, { actor, application }) => application !== undefined && isActive(model, actor),
    async run(model, { actor, application, toStatus }) {
      const response = await actor.client.patch(`/applications/${application.id}`, { status: toStatus });

      expect(response.status).toBe(changeStatus(model, application, actor.role, toStatus) ? 200 : 409);
    },
  },

  sendMessage: {
    weight: 3,
    parameters: { applicationIndex: fc.nat() },
    canRun: (model, { actor, application }) => application !== undefined && isActive(model, actor),
    async run(model, { actor, application }) {
      const { status, body } = await actor.client.post(`/applications/${application.id}/messages`, { text: 'Hello' });

      const expectedStatus = ['withdrawn', 'rejected'].includes(application.statuses.at(-1)) ? 409 : 201;
      expect(status).toBe(canInteract(model, application) ? expectedStatus : 404);
      if (status === 201) {
        application.messages.push({ id: body.id, sender: actor, isRead: false });
      }
    },
  },

  readMessages: {
    weight: 3,
    parameters: { applicationIndex: fc.nat() },
    canRun: (model, { application }) => application?.messages.length > 0 && canInteract(model, application),
    async run(_model, { actor, application: { id, messages } }) {
      await getSuccessBody(
        actor.client.post(`/applications/${id}/messages/read`, { lastMessageId: messages.at(-1).id }),
      );
      for (const message of messages) {
        message.isRead ||= message.sender !== actor;
      }
    },
  },

  closeOffer: {
    parameters: { rejectWaiting: fc.boolean() },
    canRun: (model, { company, offer }) => isActive(model, company) && !model.closedOfferIds.has(offer.id),
    async run(model, { company, offer, rejectWaiting }) {
      await getSuccessBody(company.client.post(`/offers/${offer.id}/close`, { rejectWaiting }));
      model.closedOfferIds.add(offer.id);
      for (const application of model.applications) {
        if (rejectWaiting && application.offer === offer) changeStatus(model, application, 'company', 'rejected');
      }
    },
  },

  reopenOffer: {
    weight: 3,
    canRun: (model, { company, offer }) => isActive(model, company) && model.closedOfferIds.has(offer.id),
    async run(model, { company, offer }) {
      await getSuccessBody(company.client.post(`/offers/${offer.id}/reopen`));
      model.closedOfferIds.delete(offer.id);
    },
  },

  setVisibility: {
    weight: 2,
    parameters: { visibility: fc.constantFrom('hidden', 'verified_companies', 'all_companies') },
    canRun: (model, { tradesperson }) => isActive(model, tradesperson),
    async run(model, { tradesperson, visibility }) {
      const input = {
        visibleInSearch: visibility !== 'hidden',
        verifiedCompaniesOnly: visibility === 'verified_companies',
      };
      await getSuccessBody(tradesperson.client.patch('/me/tradesperson-profile', input));
      model.visibilityByUserId.set(tradesperson.id, visibility);
    },
  },

  blockUser: {
    canRun: (model, { actor }) => isActive(model, actor),
    async run(model, { actor, otherParty }) {
      await getSuccessBody(actor.client.put(`/blocks/${otherParty.id}`));
      model.blockKeys.add(getBlockKey(actor, otherParty));
    },
  },

  unblockUser: {
    weight: 6,
    canRun: (model, { actor, otherParty }) =>
      isActive(model, actor) && model.blockKeys.has(getBlockKey(actor, otherParty)),
    async run(model, { actor, otherParty }) {
      await getSuccessBody(actor.client.delete(`/blocks/${otherParty.id}`));
      model.blockKeys.delete(getBlockKey(actor, otherParty));
    },
  },

  suspendUser: {
    canRun: (model, { actor }) => isActive(model, actor),
    async run(model, { server, actor }) {
      await suspendUser(server, actor);
      model.suspendedUserIds.add(actor.id);
    },
  },

  restoreUser: {
    weight: 6,
    canRun: (model, { actor }) => !isActive(model, actor),
    async run(model, { server, actor }) {
      await restoreUser(server, actor);
      model.suspendedUserIds.delete(actor.id);
    },
  },

  verifyCompany: {
    canRun: (model, { company }) => isActive(model, company) && !model.verifiedCompanyIds.has(company.id),
    async run(model, { server, company }) {
      await verifyCompany(server, company);
      model.verifiedCompanyIds.add(company.id);
    },
  },

  advanceTime: {
    parameters: { days: fc.constantFrom(1, 90, 179, 180) },
    canRun: () => true,
    run(model, { server, days }) {
      server.clock.advanceTime({ days });
      model.dayIndex += days;
    },
  },
};
