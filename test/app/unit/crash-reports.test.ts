import * as Sentry from '@sentry/react-native';

import { reportConnectFailure, reportError, startCrashReports } from '@/api/crash-reports';

const KEY = '0123456789abcdef'.repeat(2);
const POSE = { pos: [1.2345, -6.789, 0.5], quat: [0.7071, 0, 0, 0.7071] };
const PICTURE = `data:image/jpeg;base64,/9j/${'QUJD'.repeat(50)}`;

afterAll(() => Sentry.close());

test('nothing is started without a DSN', () => {
  startCrashReports(undefined);

  expect(Sentry.getClient()).toBeUndefined();
});

test('outgoing events name the failure, and hold no pose, picture or pairing key', async () => {
  startCrashReports('http://public@127.0.0.1:9/1');
  const send = jest.spyOn(Sentry.getClient()!.getTransport()!, 'send').mockResolvedValue({});
  Sentry.addBreadcrumb({ message: `Opened dollyhand://pair?key=${KEY}`, data: POSE });

  reportConnectFailure('timeout');
  reportError(new Error(`Cannot show ${PICTURE} at ${JSON.stringify(POSE)} with ${KEY}`));
  reportError({ ...POSE, key: KEY });
  await Sentry.flush();

  const sent = JSON.stringify(send.mock.calls);
  expect(send).toHaveBeenCalledTimes(3);
  expect(sent).toMatch('Connection failed: timeout');
  expect(sent).not.toMatch(new RegExp(`${KEY}|6\\.789|0\\.7071|QUJD`));
});
