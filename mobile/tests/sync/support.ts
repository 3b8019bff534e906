import { createTestDevice } from '../../../testing/device/createTestDevice';
import { issueTestNotice } from '../../../testing/recording/issueTestNotice';
import { ACCOUNTS, sampleCouncil } from '../../../testing/stand-in/sampleCouncil';

export { ACCOUNTS, sampleCouncil };

export const PUT_NOTICE = /^PUT \/infringements\/[\w-]+$/;
export const PUT_EVIDENCE = /^PUT .*\/evidence\//;

/** Everything here runs on promises, so one turn of the event loop finishes all that can. */
export const settle = () => new Promise((resolve) => setTimeout(resolve, 0));

export async function signedInPhone(server = sampleCouncil(), account = ACCOUNTS.ranger) {
  const device = createTestDevice({ server });
  const phone = {
    ...device.sync,
    device,
    app: await device.startSignedIn(account),
    restart: async () => void (phone.app = await device.start()),
    issue: (category: 'person' | 'vehicle' = 'person') =>
      issueTestNotice(device, phone.app, { category }),
    view: async ({ id }: { id: string }) => (await phone.app.notices.get(id))!,
    sync: () => phone.app.sync.syncNow(),
    waiting: async () => (await phone.app.sync.status()).waiting,
    elapse: (ms: number) => device.sync.signals.elapse(ms, settle),
    sent: (matching: RegExp) => device.sync.link.requests.filter((line) => matching.test(line)),
    signInAs(next: typeof device.sync.account) {
      device.sync.account = next;
      return phone.app.session.signIn();
    },
  };
  return phone;
}
