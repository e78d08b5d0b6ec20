import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { selectSelectedChildId } from '../../state';
import {
  buildMemberScenario,
  buildOwnerScenario,
  GRANDMA_ID,
} from '../../testing/familyScenarios';
import { buildChild, buildMember, CHILD_ID } from '../../testing/records';
import { renderApp } from '../../testing/renderApp';
import { pressControl } from '../../testing/userActions';

const EXPIRED_CODE = { inviteCodeExpiresAt: '2027-01-10T12:00:00Z' };

const renderFamily = options =>
  renderApp({ tab: 'FamilyTab', screen: 'Family', ...options });

describe('children', () => {
  test('Profile opens that child’s form', async () => {
    const { navigation } = await renderFamily();
    await pressControl('Mia’s profile');
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ChildForm',
      params: { childId: CHILD_ID },
    });
  });

  test('Growth opens with that child selected', async () => {
    const { navigation, select } = await renderFamily({
      records: {
        child: [buildChild(), buildChild({ id: 'child-2', name: 'Theo' })],
      },
    });
    await pressControl('Theo’s growth');
    expect(navigation.getCurrentRoute().name).toBe('Growth');
    expect(select(selectSelectedChildId)).toBe('child-2');
  });
});

describe('invite code', () => {
  test('the shared invitation contains the code', async () => {
    const { services } = await renderFamily();
    await pressControl('Share code');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('K7M2QX'),
    );
  });

  test('the owner replaces a valid code after a confirmation', async () => {
    await renderFamily();
    await pressControl('New code');
    await pressControl('Make a new code');
    expect(
      await screen.findByLabelText('Invite code W 4 R T 8 N'),
    ).toBeOnTheScreen();
  });

  test('an expired code is hidden until the owner replaces it', async () => {
    const { server } = await renderFamily(buildOwnerScenario(EXPIRED_CODE));
    expect(screen.queryByTestId('invite-code')).toBeNull();
    await pressControl('Make a new code');
    expect(server.listRequests('POST /families/:id/invite')).toHaveLength(1);
  });

  test('a member with an expired code is told whom to ask', async () => {
    await renderFamily(buildMemberScenario(EXPIRED_CODE));
    expect(screen.getByText(/Ask Mom to make a new one/)).toBeOnTheScreen();
  });

  test('a full family gets an explanation instead of a code', async () => {
    const member = Array.from({ length: 8 }, (_, index) =>
      buildMember({ userId: `user-${index + 1}` }),
    );
    await renderFamily({ records: { member } });
    expect(screen.getByText(/the most it can hold/)).toBeOnTheScreen();
    expect(screen.queryByTestId('invite-code')).toBeNull();
  });
});

describe('members', () => {
  test('a member sees the code but none of the owner’s controls', async () => {
    await renderFamily(buildMemberScenario());
    expect(screen.getByTestId('invite-code')).toHaveTextContent('K7M2QX');
    expect(screen.queryByLabelText(/Manage|New code/)).toBeNull();
  });

  test('a removed member disappears from the list', async () => {
    await renderFamily(buildOwnerScenario());
    await pressControl('Manage Dad');
    await pressControl('Remove from family');
    await pressControl('Remove from family');
    expect(await screen.findByText('Dad was removed')).toBeOnTheScreen();
    expect(screen.queryByText('Dad')).toBeNull();
  });

  test('a confirmation opens in the modal of the menu', async () => {
    await renderFamily(buildOwnerScenario());
    await pressControl('Manage Dad');
    const menuModal = screen.UNSAFE_getByType(Modal).instance;
    await pressControl('Make owner');
    expect(screen.UNSAFE_getByType(Modal).instance).toBe(menuModal);
  });

  test('a removal while offline says that it needs a connection', async () => {
    const { setConnected } = await renderFamily(buildOwnerScenario());
    await act(async () => setConnected(false));
    await pressControl('Manage Dad');
    await pressControl('Remove from family');
    await pressControl('Remove from family');
    expect(
      await screen.findByText(/This needs a connection/),
    ).toBeOnTheScreen();
  });

  test('a transfer removes the owner’s controls', async () => {
    await renderFamily(buildOwnerScenario());
    await pressControl('Manage Dad');
    await pressControl('Make owner');
    await pressControl('Make owner');
    expect(await screen.findByText('Dad is now the owner')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Manage/)).toBeNull();
  });
});

describe('leaving', () => {
  test('a member who leaves returns to Family Setup', async () => {
    await renderFamily(buildMemberScenario());
    await pressControl('Leave family');
    await pressControl('Leave');
    expect(await screen.findByText('Set up your family')).toBeOnTheScreen();
  });

  test('an owner who leaves transfers the family to the chosen member', async () => {
    const { server } = await renderFamily(buildOwnerScenario());
    await pressControl('Leave family');
    await pressControl('Grandma', 'radio');
    await pressControl('Leave');
    await screen.findByText('Set up your family');
    expect(server.listRecords('family')).toMatchObject([
      { ownerId: GRANDMA_ID },
    ]);
  });

  test('the only member is warned of the deletion and offered an export', async () => {
    await renderFamily();
    await pressControl('Leave family');
    expect(
      screen.getByText('Leave and delete “Our family”?'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Export our records first')).toBeOnTheScreen();
  });
});
