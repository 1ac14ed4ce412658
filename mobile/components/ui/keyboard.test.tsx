import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useConnection } from '../../api/connection';
import { renderScreen } from '../../testing/renderScreen';
import { TopBanners } from '../match/TopBanners';
import { Screen, Sheet, Text } from '.';

test('under the offline banner, a footer is kept above the keyboard by measuring', async () => {
  useConnection.setState({ online: false });
  await renderScreen(
    <TopBanners>
      <Screen footer={<Text>Message box</Text>}>{null}</Screen>
    </TopBanners>,
  );
  const avoider = screen.getByText('Message box').parent?.parent;
  expect(avoider?.props).toMatchObject({ behavior: 'padding', automaticOffset: true });
  expect(avoider?.props).not.toHaveProperty('keyboardVerticalOffset');
});

test.each([false, true])('a sheet puts the keyboard away if it is open (%s)', async (visible) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await renderScreen(
    <Sheet visible={visible} title="Discard your changes?" onClose={() => {}}>
      {null}
    </Sheet>,
  );
  expect(dismiss).toHaveBeenCalledTimes(visible ? 1 : 0);
});
