import { interceptPath, onlineNetwork } from '../../dev/testing/standInAdapter';
import { ANN, BEN, createStandIn, TestDevice } from '../../dev/testing/TestDevice';
import { EMPTY_PROFILE, setProfileField } from './settingsStore';

let api;
let phone;

beforeEach(async () => {
  api = createStandIn();
  phone = await TestDevice.launch(api, ANN);
});

const getServerAccount = (email) => api.auth.accountsByEmail.get(email);
const getProfile = (device) => device.runtime.settings.getState().profile;

test("a guest's edit merges with the account's other fields", async () => {
  setProfileField(phone.runtime.settings, 'examDate', '2027-05-01');
  await phone.sync();
  const tablet = await TestDevice.launch(api);
  setProfileField(tablet.runtime.settings, 'dailyMinutes', 45);
  await tablet.signIn(ANN);
  await tablet.sync();
  await phone.sync();
  const expected = { examDate: '2027-05-01', examFormatId: null, dailyMinutes: 45 };
  expect([getProfile(phone), getProfile(tablet)]).toEqual([expected, expected]);
});

test('an edit during the upload is kept and uploaded next', async () => {
  setProfileField(phone.runtime.settings, 'dailyMinutes', 10);
  phone.network = interceptPath('/profile', (request, forward) => {
    if (request.method === 'put') setProfileField(phone.runtime.settings, 'dailyMinutes', 60);
    return forward();
  });
  await phone.sync();
  phone.network = onlineNetwork;
  await phone.sync();
  expect(getServerAccount(ANN).profile.dailyMinutes).toBe(60);
});

test("A's profile is neither shown nor uploaded under B, and its edit waits for A", async () => {
  setProfileField(phone.runtime.settings, 'dailyMinutes', 45);
  await phone.sync();
  setProfileField(phone.runtime.settings, 'examDate', '2027-05-01');
  await phone.signOut();
  await phone.signIn(BEN);
  expect(getProfile(phone)).toEqual(EMPTY_PROFILE);
  await phone.sync();
  expect(getServerAccount(BEN).profile).toEqual(EMPTY_PROFILE);
  await phone.signOut();
  await phone.signIn(ANN);
  await phone.sync();
  expect(getServerAccount(ANN).profile).toMatchObject({ examDate: '2027-05-01', dailyMinutes: 45 });
});

test.each([
  [1, 4],
  [4, 1],
])('build counters %i here and %i on the server both become 4', async (localCount, serverCount) => {
  phone.runtime.usage.setState({ examBuildsUsed: localCount });
  getServerAccount(ANN).examBuildsUsed = serverCount;
  await phone.sync();
  expect(phone.runtime.usage.getState().examBuildsUsed).toBe(4);
  expect(getServerAccount(ANN).examBuildsUsed).toBe(4);
});
