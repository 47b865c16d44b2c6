import { ANN, createStandIn, TestDevice } from '../../dev/testing/TestDevice';

test("after a sign-out, an exam's owner is the account or the guest that took it", async () => {
  const device = await TestDevice.launch(createStandIn(), ANN);
  const { userId } = device.getAccount();
  const accountExam = device.recordExam();
  await device.signOut();
  const guestExam = device.recordExam();
  expect(await device.runtime.recorder.findExamOwnerId(accountExam.id)).toBe(userId);
  expect(await device.runtime.recorder.findExamOwnerId(guestExam.id)).toBeNull();
});
