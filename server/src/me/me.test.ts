import { LIMITS, WHOLE_WEEK } from '@releve/core';
import { describe, expect, it } from 'vitest';
import { START, useTestApp } from '../../test/app';
import { outcomeOf } from '../../test/client';
import { socketOf } from '../../test/socket';

const app = useTestApp();

const EDIT = {
  firstName: 'Sample',
  lastName: 'A',
  disciplines: ['yoga', 'hiit'],
  baseLabel: 'Lyon 3e (69003)',
  baseLat: 45.76,
  baseLng: 4.85,
  radiusKm: 20,
  locale: 'fr',
};
const MONDAY_EVENING = { weekday: 1, startMin: 1080, endMin: 1200 };

describe('the profile', () => {
  it('is null until it is set up, and the rest of the account waits for it', async () => {
    const person = await app.account();
    expect((await person.get('/me')).body).toEqual({
      userId: person.userId,
      email: person.email,
      role: 'instructor',
      hasPassword: false,
      profile: null,
      suspension: null,
      certifications: [],
      slots: [],
      commitments: [],
      handedBackTwice: [],
      unreadCount: 0,
    });
    expect(outcomeOf(await person.put('/me/preferences', { locale: 'fr' }))).toBe('403 profile_required');
  });

  it('starts available all week and unverified, whatever else is sent', async () => {
    const person = await app.account();
    const { body } = await person.put('/me/profile', {
      ...EDIT,
      verificationStatus: 'verified',
      role: 'reviewer',
    });
    expect(body.profile).toMatchObject({
      ...EDIT,
      phone: null,
      photoUrl: null,
      available: true,
      verificationStatus: 'none',
      role: 'instructor',
      timeZone: 'Europe/Paris',
      createdAt: START,
    });
    expect(body.slots).toEqual(WHOLE_WEEK);
    expect((await person.get('/me')).body).toEqual(body);
  });

  it('is made once when set up several times at once', async () => {
    const person = await app.account();
    const answers = await Promise.all([1, 2, 3, 4].map(() => person.put('/me/profile', EDIT)));
    expect(answers.map(outcomeOf)).toEqual(['200', '200', '200', '200']);
    expect(new Set(answers.map(({ body }) => body.profile.id)).size).toBe(1);
    expect((await person.get('/me')).body.slots).toEqual(WHOLE_WEEK);
  });

  it('keeps its status and availability through an edit, and follows the base to its zone', async () => {
    const person = await app.verified({ available: false, slots: [MONDAY_EVENING], phone: '+33612345678' });
    const { body } = await person.put('/me/profile', { ...EDIT, baseLat: -20.88, baseLng: 55.45, phone: '' });
    expect(body.profile).toMatchObject({
      id: person.profileId,
      verificationStatus: 'verified',
      available: false,
      phone: null,
      timeZone: 'Indian/Reunion',
    });
    expect(body.slots).toEqual([MONDAY_EVENING]);
  });

  it.each(['06 12 34 56 78', '06.12.34.56.78', '+33 6 12 34 56 78'])(
    'reads %s as one number',
    async (phone) => {
      const person = await app.account();
      expect((await person.put('/me/profile', { ...EDIT, phone })).body.profile.phone).toBe('+33612345678');
    },
  );

  it.each([`<b>L'a</b> 100% {{x}}`, '🧘'.repeat(LIMITS.nameLength)])(
    'keeps a name as text',
    async (firstName) => {
      const person = await app.account();
      expect((await person.put('/me/profile', { ...EDIT, firstName })).body.profile.firstName).toBe(
        firstName,
      );
    },
  );

  it.each([
    ['firstName', '  ', 'required'],
    ['firstName', 'A\0', 'forbidden_character'],
    ['lastName', 'A\nB', 'forbidden_character'],
    ['lastName', 'a'.repeat(LIMITS.nameLength + 1), 'too_long'],
    ['phone', '12', 'invalid_phone'],
    ['disciplines', [], 'required'],
    ['baseLat', 91, 'out_of_range'],
    ['radiusKm', 0, 'out_of_range'],
    ['radiusKm', 101, 'out_of_range'],
  ])('refuses a bad %s, and saves nothing (%#)', async (field, value, cause) => {
    const person = await app.account();
    const answer = await person.put('/me/profile', { ...EDIT, [field]: value });
    expect([answer.status, answer.body.error.fields]).toEqual([400, { [field]: cause }]);
    expect((await person.get('/me')).body.profile).toBeNull();
  });

  it("shows one's commitments and unread notifications", async () => {
    const [requester, substitute] = [await app.instructor(), await app.verified()];
    const { id } = await app.postRequest(requester);
    await substitute.post(`/requests/${id}/claim`);
    expect((await requester.get('/me')).body).toMatchObject({
      commitments: [{ id, kind: 'request' }],
      unreadCount: 1,
    });
    expect((await substitute.get('/me')).body.commitments).toMatchObject([{ id, kind: 'cover' }]);
  });
});

describe('availability', () => {
  it('replaces the slots, joining those that overlap', async () => {
    const person = await app.instructor();
    const friday = { weekday: 5, startMin: 1320, endMin: 1440 };
    const slots = [friday, { ...MONDAY_EVENING, startMin: 1140, endMin: 1260 }, MONDAY_EVENING];
    const { body } = await person.put('/me/availability', { available: false, slots });
    expect(body.profile.available).toBe(false);
    expect(body.slots).toEqual([{ ...MONDAY_EVENING, endMin: 1260 }, friday]);
    expect((await person.put('/me/availability', { available: true, slots: [] })).body.slots).toEqual([]);
  });

  it("ends with one caller's slots, never a mix, when saved from several devices at once", async () => {
    const person = await app.instructor();
    await Promise.all(
      WHOLE_WEEK.map((slot) => person.put('/me/availability', { available: true, slots: [slot] })),
    );
    expect((await person.get('/me')).body.slots).toHaveLength(1);
  });

  it.each([
    [[{ ...MONDAY_EVENING, endMin: 1080 }], { 'slots.0.endMin': 'ends_before_start' }],
    [[{ ...MONDAY_EVENING, weekday: 7 }], { 'slots.0.weekday': 'out_of_range' }],
    [Array(LIMITS.slots + 1).fill(MONDAY_EVENING), { slots: 'too_long' }],
  ])('refuses bad slots and keeps the old ones (%#)', async (slots, fields) => {
    const person = await app.instructor();
    expect((await person.put('/me/availability', { available: true, slots })).body.error.fields).toEqual(
      fields,
    );
    expect((await person.get('/me')).body.slots).toEqual(WHOLE_WEEK);
  });
});

describe('preferences', () => {
  it('change only where they are given', async () => {
    const person = await app.instructor();
    await person.put('/me/preferences', { alertEmails: false });
    await person.put('/me/preferences', { locale: 'fr' });
    const { body } = await person.put('/me/preferences', {});
    expect(body.profile).toMatchObject({ locale: 'fr', alertEmails: false, alertBanners: true });
  });

  it("reach one's other devices", async () => {
    const person = await app.instructor();
    const otherDevice = await socketOf(app.url, person);
    await person.put('/me/preferences', { locale: 'fr' });
    expect(await otherDevice.next('me.changed')).toEqual({ type: 'me.changed' });
  });
});
