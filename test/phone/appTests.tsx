import '../support/native/hermesGlobals';

import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native/pure';
import { AppRegistry, AppState, Image, Linking, Platform } from 'react-native';

import { DETAIL_SCREENS, TABS } from '@/navigation/screens';
import { PhoneMapView } from '@/platform/phone/map/PhoneMapView';

import { START } from '../support/apiClient';
import { nativeGeolocation } from '../support/native/geolocation';
import { keychainState } from '../support/native/keychain';
import { MapView } from '../support/native/mapbox';
import { nativeNotifee } from '../support/native/notifee';
import { offerTask } from '../support/scenarios';
import { listNativeFaults } from './support/nativeFaults';
import { startServerProcess } from './support/serverProcess';

// The tests share one running app, and depend on the one that signs in.

const user = userEvent.setup();
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
let server;

configure({ asyncUtilTimeout: 15_000 });
// React captures a stack for each element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

function renderRegisteredApp() {
  const registerComponent = jest.fn(AppRegistry.registerComponent);
  jest
    .spyOn(jest.requireActual('react-native'), 'AppRegistry', 'get')
    .mockReturnValue({ ...AppRegistry, registerComponent });
  jest.requireActual('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  const RegisteredApp = getComponent();
  render(<RegisteredApp />);
}

async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await user.press(controls.at(-1));
}

function openLink(path) {
  const url = `kerteriz://app/${path.replaceAll(/:(\w+)/g, (_match, name) => server.routeParams[name])}`;
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(async () => handleLink({ url }));
}

/** Waits for the screen, and gives its maps the layout that they wait for. */
async function layOutScreen(component) {
  const element = await waitFor(() => screen.UNSAFE_getByType(component));
  for (const map of element.findAllByType(PhoneMapView)) {
    await act(async () =>
      fireEvent(map.children[0], 'layout', {
        nativeEvent: { layout: { height: 600, width: 390 } },
      }),
    );
    await waitFor(() => map.findByType(MapView));
  }
}

beforeAll(async () => {
  // The runtime updates the store from network events, which no act() can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  server = await startServerProcess();
  renderRegisteredApp();
}, 120_000);

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.splice(0));
  expect([...messages, ...nativeGeolocation.crashes, ...nativeNotifee.crashes]).toEqual([]);
});

afterAll(async () => {
  cleanup();
  await server.stop();
});

export function defineAppTests(platform) {
  test(`the modules are those of ${platform}`, () => {
    expect(Platform.OS).toBe(platform);
  });

  test('signing in follows the link that was opened before', async () => {
    const { admin, url } = server;
    await user.paste(await screen.findByLabelText('Server address'), url);
    await user.paste(screen.getByLabelText('Email'), admin.email);
    await user.paste(screen.getByLabelText('Password'), admin.password);
    await openLink('map/privacy');
    await pressControl('button', 'Sign in');

    expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeTruthy();
    await pressControl('button', 'Back');
  }, 60_000);

  test('accepting an offer stores a fix on the server', async () => {
    const { admin, dispatcher } = server;
    const { engagement } = await offerTask(dispatcher, admin);
    await pressControl('button', 'Accept');
    await pressControl('button', 'Continue');
    await waitFor(() => expect(nativeGeolocation.watchOptions).not.toBeNull());
    nativeGeolocation.emitPosition({ latitude: START.lat, longitude: START.lng });

    await waitFor(async () =>
      expect(await dispatcher.listItems(`/fixes?member_id=${admin.id}`)).toMatchObject([
        { ...START, engagement_id: engagement.id },
      ]),
    );
  }, 60_000);

  test.each(TABS)('the $name tab renders natively', async ({ component, name }) => {
    await pressControl('tab', new RegExp(name));
    await layOutScreen(component);
    expect(listNativeFaults(screen.toJSON())).toEqual([]);
  });

  test.each(DETAIL_SCREENS)('the $name screen renders natively', async ({ component, path }) => {
    await openLink(`settings/${path}`);
    await layOutScreen(component);
    expect(listNativeFaults(screen.toJSON())).toEqual([]);
    await pressControl('button', 'Back');
  });

  test('a report shows its photo from memory', async () => {
    await openLink('settings/report/:reportId');
    await waitFor(() =>
      expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)).toContainEqual({
        uri: expect.stringMatching(/^data:image\/jpeg;base64,/),
      }),
    );
    await pressControl('button', 'Back');
  });

  test('signing out releases the token, the location watch and the service', async () => {
    await pressControl('button', 'Sign out');
    await screen.findByText('Sign out?');
    await pressControl('button', 'Sign out');
    await screen.findByLabelText('Password');
    await waitFor(() => {
      expect(keychainState.items.size).toBe(0);
      expect(nativeGeolocation.watchOptions).toBeNull();
      expect(nativeNotifee.service).toBeNull();
    });
  });
}
