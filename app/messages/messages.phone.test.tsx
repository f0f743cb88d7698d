import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { launch, phone, tap, type } from '@/src/testing/phone';

test('contacts are read only after permission, and lead to a chat', async () => {
  const colleague = await phone.office.signIn('facilities@example.com');
  const emails = [
    { address: 'Facilities@Example.com' },
    { address: 'not an address' },
    { address: 'b@example.com' },
    {},
  ];
  (Contact.getAllDetails as jest.Mock).mockResolvedValue([{ emails }, { emails: [] }]);
  (requestPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  await launch();
  await tap('Messages');
  await tap('Find a colleague');
  await tap('Find members in my contacts');
  await screen.findByRole('button', { name: 'Open Settings' });
  expect(Contact.getAllDetails).not.toHaveBeenCalled();

  await waitFor(() => expect(screen.getByRole('button', { name: 'Find members in my contacts' })).not.toBeBusy());
  await tap('Find members in my contacts');
  await screen.findByText('1 of your contacts is a member.');
  fireEvent.press(screen.getByRole('switch', { name: 'facilities' }));
  await tap('Start chat');
  await type('Message', 'The lift is stuck');
  await tap('Send');
  await screen.findByText(/· Sent$/);
  expect((await colleague.api.get('/messages')).data.items).toMatchObject([{ text: 'The lift is stuck' }]);
});
