import Geolocation from '@react-native-community/geolocation';
import { configure as configureNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { SCREENS, TABS } from '../src/navigation/screens';
import { usePreferences } from '../src/state/preferences';
import { openApp, server } from './support/app';

// Words that each screen shows only once it has loaded.
const SHOWS = {
  Discover: 'Daily pick',
  Map: /places within 5 km/,
  Community: '4 of 4 joined',
  Shop: /330 ml/,
  Me: 'My lists',
  Venue: 'On tap',
  VenueReview: 'Beer range',
  Driver: '师傅，请带我去',
  ReportTap: /Hazy IPA/,
  Search: /Hazy IPA/,
  Scan: 'Barcode number',
  SuggestBeer: 'Confirm suggestion',
  Beer: 'Where to drink it',
  BeerReview: 'Mouthfeel',
  Articles: /桂花艾尔/,
  Article: /\d{4}$/,
  Lists: 'Stouts',
  BeerList: 'Nothing in this list',
  Points: '+120',
  MyReviews: "You haven't reviewed any yet",
  Compose: 'Publish',
  Post: '3 of 8 joined',
  Person: 'Unfollow',
  Friends: '酒花阿杰',
  Contacts: 'Check my contacts',
  Chats: '酒花阿杰',
  Chat: '今晚出来喝一杯？',
  Product: 'Add to cart',
  Cart: /^Checkout/,
  Checkout: 'Deliver to',
  Orders: 'Awaiting payment',
  Order: /left to pay/,
  Addresses: 'Default',
  Address: 'Recipient',
  Tastings: /冬季试饮/,
  MyTastings: 'No tastings yet',
  Tasting: 'Apply by',
  Apply: 'Deliver to',
  Photos: 'Photos',
  SignIn: 'Phone',
  Profile: 'Nickname',
  Settings: 'Notifications',
};

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

const nativeView = (type) => waitFor(() => screen.UNSAFE_getByType(type));

test.each(Object.entries({ ...TABS, ...SCREENS }))('%s opens from its link', async (name, { path }) => {
  openApp(path.replace(':id', server.ids[path.split('/')[0]]).replace(':kind', 'news').replace(':barcode', '96385074'));
  expect((await screen.findAllByText(SHOWS[name]))[0]).toBeOnTheScreen();
});

test('the age gate comes first, and a refusal of location leads to the city picker', async () => {
  usePreferences.setState({ ofAge: false });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  openApp('map');
  await press("Yes, I'm 18 or older");
  await press(/^Chengdu/);
  expect(await screen.findByText('20 places within 50 km')).toBeOnTheScreen();
});

test('nothing that Google hosts is needed for a position, indoors too, or for knowing that the phone is online', async () => {
  openApp('map');
  await screen.findByText('Near you');
  expect(Location.getCurrentPositionAsync.mock.calls.length > 0).toBe(Platform.OS === 'ios');
  expect(Geolocation.setRNConfiguration.mock.lastCall?.[0].locationProvider).toBe(
    Platform.select({ android: 'android' }),
  );
  expect(configureNetInfo.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: `${server.url}/health`,
    useNativeReachability: false,
  });
});

test('a pin tapped in the WebView opens its card, and Navigate opens the one maps app that is installed', async () => {
  const amap = Platform.select({ ios: /^iosamap:/, android: /^amapuri:/ });
  Linking.canOpenURL.mockImplementation(async (url) => amap.test(url));
  Linking.openURL.mockResolvedValue(true);
  openApp('map');
  await screen.findByText(SHOWS.Map);
  const data = JSON.stringify({
    type: '$$native_action',
    data: { uid: '1', actionId: 'onPick', args: [[server.ids.venues]] },
  });
  const { props } = await nativeView('WebView');
  act(() => props.onMessage({ nativeEvent: { data } }));

  await press(/^Navigate to/);
  await press('Amap');
  expect(screen.queryByText('Baidu Maps')).toBeNull();
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(amap)));
});

test('a code from the camera opens its beer', async () => {
  openApp('scan');
  fireEvent(await nativeView('CameraView'), 'barcodeScanned', { data: '6901234567892' });
  expect(await screen.findByText(SHOWS.Beer)).toBeOnTheScreen();
});

test("a meetup's time has the platform's own picker", async () => {
  openApp('compose');
  await press('Meetup', 'radio');
  expect(await screen.findByLabelText(/^When/)).toBeOnTheScreen();
});
