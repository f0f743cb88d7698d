import { screen, waitFor } from '@testing-library/react-native';
import { goTo, launch } from '@/src/testing/phone';
import { navigation } from '@/src/utils/navigation';

const PLAN_VIEWS = ['calendar', 'todos', 'memos'];

async function expectSound(name: string) {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect([name, screen.queryAllByText(/ran into a problem|That did not work/).length]).toEqual([name, 0]);
  expect(navigation.getCurrentRoute().name).toBe(name);
}

test('every tab and view opens', async () => {
  await launch();
  for (const name of ['Devices', 'Health', 'Discover', 'Home']) {
    await goTo('Tabs', { screen: name });
    await expectSound(name);
  }
  for (const view of PLAN_VIEWS) {
    await goTo('Tabs', { screen: 'Plan', params: { view } });
    await expectSound('Plan');
  }
});

test('every route opens, even on a record that is gone', async () => {
  await launch('editor@example.com');
  for (const name of navigation.getRootState().routeNames.filter((route) => route !== 'Tabs')) {
    await goTo(name, { id: 'gone', kind: 'weight' });
    await expectSound(name);
    navigation.goBack();
  }
});
