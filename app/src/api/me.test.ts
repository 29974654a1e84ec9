import { heldAnswer, server, unreachable } from '../../test/fakeServer';
import { pass } from '../../test/liveStage';
import { signInAs } from '../../test/render';
import { sampleMe, sampleProfile } from '../../test/samples';
import { currentMe, refreshMe, savePreferences } from './me';

beforeEach(() => signInAs());

describe('answers about the account that cross', () => {
  const SILENCED = sampleMe({ profile: sampleProfile({ alertBanners: false }) });
  const silence = () => savePreferences({ alertBanners: false });

  /** Sends a call whose answer is held, and returns the function that lets it arrive. */
  async function delayed(route, call) {
    const { answer, give } = heldAnswer();
    server.on(route, answer);
    void call();
    await pass();
    return (body) => {
      give(body);
      return pass();
    };
  }

  it('keep the newer of two readings', async () => {
    const answerFirst = await delayed('GET /me', refreshMe);
    server.on('GET /me', sampleMe({ unreadCount: 2 }));
    await refreshMe();
    await answerFirst(sampleMe({ unreadCount: 1 }));

    expect(currentMe().unreadCount).toBe(2);
  });

  it('do not let a reading from before a save undo it', async () => {
    const answerReading = await delayed('GET /me', refreshMe);
    server.on('PUT /me/preferences', SILENCED);
    await silence();
    await answerReading(sampleMe());

    expect(currentMe()).toEqual(SILENCED);
    expect(server.calls('GET /me')).toHaveLength(1);
  });

  it('do not let a reading that overtook a save undo it', async () => {
    const answerSave = await delayed('PUT /me/preferences', silence);
    const answerReading = await delayed('GET /me', refreshMe);
    server.on('GET /me', unreachable());
    await answerSave(SILENCED);
    await answerReading(sampleMe());

    expect(currentMe()).toEqual(SILENCED);
  });

  it.each([
    ['GET /me', refreshMe],
    ['PUT /me/preferences', () => savePreferences({ alertEmails: false })],
  ])("do not let a save's late answer undo what %s said since", async (route, call) => {
    const latest = sampleMe({ profile: sampleProfile({ alertBanners: false, alertEmails: false }) });
    const answerSave = await delayed('PUT /me/preferences', silence);
    server.on('GET /me', latest);
    server.on(route, latest);
    await call();
    await answerSave(SILENCED);

    expect(currentMe()).toEqual(latest);
  });
});
