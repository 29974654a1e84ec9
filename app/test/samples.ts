import { DAY_MS, requestSummarySchema, WHOLE_WEEK } from '@releve/core';
import type { Card, Certification, Me, Place, Profile, RequestDetail, Tokens } from '@releve/core';

const CREATED_AT = '2027-01-01T09:00:00.000Z';

export const sampleTokens: Tokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export const sampleProfile = (overrides: Partial<Profile> = {}): Profile => ({
  id: 'profile-a',
  userId: 'user-a',
  firstName: 'Sample',
  lastName: 'A',
  phone: null,
  photoUrl: null,
  disciplines: ['yoga'],
  baseLabel: '75011 Paris',
  baseLat: 48.859,
  baseLng: 2.38,
  timeZone: 'Europe/Paris',
  radiusKm: 15,
  available: true,
  verificationStatus: 'verified',
  role: 'instructor',
  locale: 'en',
  alertBanners: true,
  alertEmails: true,
  pushToken: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const sampleCertification = (overrides: Partial<Certification> = {}): Certification => ({
  id: 'certification-1',
  profileId: 'profile-a',
  discipline: 'yoga',
  number: 'SAMPLE-1',
  issuer: 'Sample federation',
  expiresOn: '2099-12-31',
  fileUrl: '/files/document-1',
  fileType: 'image',
  status: 'approved',
  rejectReason: null,
  reviewedBy: null,
  reviewedAt: null,
  createdAt: CREATED_AT,
  ...overrides,
});

/** A verified, available yoga instructor. */
export const sampleMe = (overrides: Partial<Me> = {}): Me => ({
  userId: 'user-a',
  email: 'sample-a@example.org',
  role: 'instructor',
  hasPassword: false,
  suspension: null,
  profile: sampleProfile(),
  certifications: [sampleCertification()],
  slots: [...WHOLE_WEEK],
  commitments: [],
  handedBackTwice: [],
  unreadCount: 0,
  ...overrides,
});

/** Someone else's yoga class, two days from now. */
export const sampleCard = (overrides: Partial<Card> = {}): Card => ({
  id: 'request-1',
  version: 1,
  discipline: 'yoga',
  venueName: 'Sample studio',
  city: 'Paris',
  distanceM: 2400,
  precision: 'number',
  startsAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
  durationMin: 60,
  timeZone: 'Europe/Paris',
  payCents: 3500,
  currency: 'EUR',
  title: null,
  batchId: null,
  mine: false,
  ...overrides,
});

export const sampleDetail = (overrides: Partial<RequestDetail> = {}): RequestDetail => ({
  ...sampleCard(),
  status: 'open',
  venueAddress: '10 Rue Oberkampf 75011 Paris',
  lat: 48.863,
  lng: 2.368,
  notes: null,
  privateNotes: null,
  releaseAskedAt: null,
  paidAt: null,
  createdAt: CREATED_AT,
  coveredAt: null,
  cancelledAt: null,
  removed: false,
  requester: { firstName: 'Requester', photoUrl: null },
  coverBlock: null,
  seenCount: null,
  myCover: false,
  handedBack: false,
  substitute: null,
  contact: null,
  ...overrides,
});

export const samplePlace = (overrides: Partial<Place> = {}): Place => ({
  label: '10 Rue Oberkampf 75011 Paris',
  lat: 48.863,
  lng: 2.368,
  city: 'Paris',
  timeZone: 'Europe/Paris',
  precision: 'number',
  ...overrides,
});

export const lastPage = (...items) => ({ items, nextCursor: null });

export const sampleNotification = (overrides = {}, request = {}) => ({
  id: 'notification-1',
  profileId: 'profile-1',
  kind: 'new_nearby',
  ...(!('kind' in overrides) && { distanceM: 1200, batchId: null, classCount: 1, openCount: 1 }),
  requestId: 'request-1',
  request: { ...requestSummarySchema.parse(sampleCard(request)), precision: 'number', status: 'open' },
  certification: null,
  readAt: null,
  createdAt: '2027-01-05T12:00:00.000Z',
  ...overrides,
});
