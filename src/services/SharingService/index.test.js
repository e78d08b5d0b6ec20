import { Share } from 'react-native';
import { createSharingService } from '.';

const { shareText } = createSharingService();
const shareMock = jest.spyOn(Share, 'share');

test('passes the text to the share sheet unchanged', async () => {
  shareMock.mockResolvedValue({ action: Share.sharedAction });

  await shareText('A tray\n<b>Two</b> pitchers 🫗');

  expect(shareMock).toHaveBeenLastCalledWith({
    message: 'A tray\n<b>Two</b> pitchers 🫗',
  });
});

test('resolves when the sheet is dismissed', async () => {
  shareMock.mockResolvedValue({ action: Share.dismissedAction });

  await expect(shareText('A tray')).resolves.toBeUndefined();
});
