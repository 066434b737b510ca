export interface AnalyticsEvent {
  name: 'offer_created' | 'application_submitted' | 'status_changed';
  userId: string;
  properties: Record<string, string>;
}

export interface Analytics {
  /** Returns at once and never throws; an event that cannot be delivered is dropped. */
  captureEvent: (event: AnalyticsEvent) => void;
  flushEvents: () => Promise<void>;
}
