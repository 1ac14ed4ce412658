import { isInCallMode } from './inCallMode';

/**
 * An error in a tap handler or a timer gets past every error boundary, and React Native then closes
 * the app. During a call it is only logged.
 */
export function keepCallsThroughErrors(): void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => report(error, fatal && !isInCallMode()));
}
