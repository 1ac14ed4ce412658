// react-native-webview's own JavaScript runs here, down to its native view and module.
import { act, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import { PageFrame } from './PageFrame';
import { serverUrl } from './serverUrl';

jest.mock('react-native-webview', () => {
  jest.requireActual('react-native').NativeModules.RNCWebViewModule = {
    shouldStartLoadWithLockIdentifier: jest.fn(),
  };
  return jest.requireActual('react-native-webview');
});

const html = '<h1>Terms</h1>';
const nativeView = () => screen.getByLabelText('Terms of use');

/** What the native view is told when it asks whether to load an address. */
async function mayLoad(url: string): Promise<boolean> {
  const answer = NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier;
  await act(async () =>
    nativeView().props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 7 } }),
  );
  return answer.mock.lastCall[0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<PageFrame html={html} title="Terms of use" />);
});

test('the native view gets the page itself, with scripts off', async () => {
  expect(nativeView().type).toBe('RNCWebView');
  expect(nativeView().props).toMatchObject({ javaScriptEnabled: false, newSource: { html } });
  expect(await mayLoad(`${serverUrl}/`)).toBe(true);
  expect(await mayLoad('about:blank')).toBe(true);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(['https://example.com/rules', 'mailto:help@example.com'])(
  'a link to %s opens outside the app',
  async (url) => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    // Android 11 answers so for a scheme that the app hasn't declared.
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
    expect(await mayLoad(url)).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);
