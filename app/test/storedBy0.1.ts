// What release 0.1 left on a signed-in phone. Never edit it: every later release must open it.

export const SECRETS = { tokens: '{"accessToken":"access-1","refreshToken":"refresh-1"}' };

export const STORAGE = {
  installed: 'true',
  language: '"fr"',
  'account:me':
    '{"userId":"user-a","email":"sample-a@example.org","role":"instructor","hasPassword":false,' +
    '"profile":{"id":"profile-a","userId":"user-a","firstName":"Sample","lastName":"A","phone":null,' +
    '"photoUrl":null,"disciplines":["yoga"],"baseLabel":"75011 Paris","baseLat":48.859,"baseLng":2.38,' +
    '"timeZone":"Europe/Paris","radiusKm":15,"available":true,"verificationStatus":"verified",' +
    '"role":"instructor","locale":"fr","alertBanners":true,"alertEmails":true,"pushToken":null,' +
    '"createdAt":"2027-01-01T09:00:00.000Z"},' +
    '"certifications":[{"id":"certification-1","profileId":"profile-a","discipline":"yoga",' +
    '"number":"SAMPLE-1","issuer":"Sample federation","expiresOn":"2099-12-31",' +
    '"fileUrl":"/files/document-1","fileType":"image","status":"approved","rejectReason":null,' +
    '"reviewedBy":null,"reviewedAt":null,"createdAt":"2027-01-01T09:00:00.000Z"}],' +
    '"slots":[{"weekday":1,"startMin":0,"endMin":1440}],' +
    '"commitments":[{"id":"request-1","discipline":"yoga","venueName":"Sample studio","city":"Paris",' +
    '"startsAt":"2027-01-11T17:00:00.000Z","durationMin":60,"timeZone":"Europe/Paris","payCents":3500,' +
    '"kind":"cover"}],"unreadCount":2}',
  'account:user-a:filters': '{"radiusKm":30,"disciplines":["yoga"],"period":"week"}',
};
