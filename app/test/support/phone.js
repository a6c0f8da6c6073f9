import { openWeakLink } from './weakLink';
import { clientOf, PASSWORD, startStandIn } from './standIn';

const GIVE_UP_MS = 45_000;

/** Waits for `check` to stop throwing, and returns what it then gives. */
export async function eventually(check) {
  const deadline = performance.now() + GIVE_UP_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  }
}

/** Loads the app's services afresh, as a new process would. Only the fake disk and keychain carry over. */
function loadServices(apiUrl) {
  jest.resetModules();
  jest.doMock('../../src/services/device/config', () => ({ apiUrl }));
  require('../../src/locales/index');
  // The cache's five-minute clean-up timers would keep Jest from ending.
  require('../../src/services/queries').queryClient.setQueryDefaults([], { gcTime: Infinity });
  return {
    ...require('../../src/services/session'),
    ...require('../../src/services/network'),
    ...require('../../src/services/writes'),
    ...require('../../src/services/outbox/queuedWrites'),
    ...require('@react-native-community/netinfo'),
  };
}

/** For a test file: the real API, and for each test a new phone with the real services, joined to it by a link that the test controls. */
export function setUpPhone() {
  let services, stopServices;
  let hasSignal = true;

  const phone = {
    server: null,
    link: null,
    get services() {
      return services;
    },
    get account() {
      return services.session.get().account;
    },
    get writes() {
      return services.queuedWrites(phone.account, services.session.get().user);
    },
    get queue() {
      return phone.account.outbox.items.get();
    },
    get saved() {
      return phone.account.caseload.state.get();
    },
    async restart() {
      await stopServices?.();
      services = loadServices(phone.link.url);
      services.setConnected(hasSignal);
      stopServices = services.startSession();
      await eventually(() => expect(services.session.get().ready).toBe(true));
      await phone.account?.caseload.settled();
    },
    signIn: (name, portal = 'counsellor') => services.signIn({ email: `${name}@sample.test`, password: PASSWORD, portal }),
    goOffline() {
      hasSignal = false;
      Object.assign(phone.link, { fate: () => 'dropRequest', socketsAllowed: false }).cutSockets();
      services.setConnected(false);
    },
    /** `fate` is what the link then does to each request. */
    goOnline(fate = () => undefined) {
      hasSignal = true;
      Object.assign(phone.link, { fate, socketsAllowed: true });
      services.setConnected(true);
    },
    /** Ends the phone's session on the server, behind the app's back. */
    expireSession() {
      const { token } = JSON.parse(globalThis.fakeKeychain.get('org.admissions.session').password);
      return clientOf(phone.server.url, token).post('/auth/logout');
    },
    /** Waits until only refused and held items are left. It nudges the queue as "Try sending now" does, to skip the backoff. */
    async drain(left = 0) {
      await services.checkConnection();
      // Patience starts afresh with each item sent, so that a long queue on a busy machine does not run out of it.
      for (let length = phone.queue.length; length > left; length = phone.queue.length) {
        await eventually(async () => {
          await services.checkConnection();
          await phone.account.outbox.flush();
          expect(phone.queue.length).toBeLessThan(length);
        });
      }
      await phone.account.outbox.flush();
      expect(phone.queue).toHaveLength(left);
    },
    /** Waits for a sync that began after this call. */
    async sync() {
      const earlier = Math.max(Date.now(), phone.saved.syncedAsOf);
      phone.account.announceChange();
      await eventually(() => expect(phone.saved.syncedAsOf).toBeGreaterThan(earlier));
    },
    async wipe() {
      await stopServices?.();
      stopServices = null;
      globalThis.fakeDisk?.stores.clear();
      globalThis.fakeKeychain?.clear();
      hasSignal = true;
      Object.assign(phone.link, { fate: () => undefined, socketsAllowed: true, log: [] });
    },
  };

  beforeAll(async () => {
    phone.server = await startStandIn();
    phone.link = await openWeakLink(phone.server.url);
  }, 120_000);
  beforeEach(() => phone.restart());
  afterEach(() => phone.wipe());
  afterAll(async () => {
    phone.link.close();
    await phone.server.stop();
  });

  return phone;
}

let serial = 0;

/** Invented form values. */
export const someLead = (fields) => ({ first_name: 'Invented', phone: `+9181234${String(serial++).padStart(5, '0')}`, ...fields });
export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Everything on the phone's disk, as text. */
export const diskText = () => JSON.stringify([...globalThis.fakeDisk.stores].map(([name, { values }]) => [name, [...values]]));
