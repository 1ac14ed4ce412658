import { holdInCallMode } from './inCallMode';
import { keepCallsThroughErrors } from './uncaughtErrors';

test('an uncaught error is always reported, and closes the app only outside a call', () => {
  jest.useFakeTimers();
  const report = jest.fn();
  const error = new Error('A fault in a tap handler');
  ErrorUtils.setGlobalHandler(report);
  keepCallsThroughErrors();

  const hangUp = holdInCallMode();
  ErrorUtils.getGlobalHandler()(error, true);
  hangUp();
  ErrorUtils.getGlobalHandler()(error, true);
  expect(report.mock.calls).toEqual([
    [error, false],
    [error, true],
  ]);
});
