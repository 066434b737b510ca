import type { NotificationData } from '@fach/domain/notifications/notification-data';
import type { ResourceName } from '../../api/query-cache.ts';

interface NotificationTarget {
  path: string;
  /** The resources that the notified event has changed. */
  resourceNames: ResourceName[];
}

export function getNotificationTarget(data: NotificationData): NotificationTarget {
  switch (data.type) {
    case 'application_status':
    case 'offer_closed':
      return {
        path: `/applications/${data.applicationId}`,
        resourceNames: ['applications', 'offers', 'invitations', 'candidates'],
      };
    case 'message':
      return { path: `/applications/${data.applicationId}/messages`, resourceNames: ['messages', 'applications'] };
    case 'job_alert':
      return { path: `/offers/${data.offerId}`, resourceNames: ['offers'] };
    case 'invitation':
      return { path: '/applications', resourceNames: ['invitations'] };
    case 'invitation_declined':
      return { path: `/offers/${data.offerId}/manage?filter=invited`, resourceNames: ['invitations'] };
    case 'applications_waiting':
      return { path: `/offers/${data.offerId}/manage?filter=submitted`, resourceNames: ['applications'] };
    case 'offer_expiring':
      return { path: `/offers/${data.offerId}/manage`, resourceNames: ['offers'] };
    case 'qualification_expiring':
      return { path: `/qualifications/${data.code}`, resourceNames: [] };
    case 'document_expiring':
      return { path: `/documents/${data.documentId}`, resourceNames: [] };
  }
}
