import { MeScreen } from '../screens/account/MeScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { PhotosScreen } from '../screens/PhotosScreen';
import { DriverScreen } from '../screens/venues/DriverScreen';
import { VenueReviewScreen } from '../screens/venues/VenueReviewScreen';
import { VenueScreen } from '../screens/venues/VenueScreen';

// A screen's path is its link: hopward://venues/12.

export const TABS = {
  Map: { screen: MapScreen, path: 'map', icon: 'map' },
  Me: { screen: MeScreen, path: 'me', icon: 'person-circle' },
};

export const SCREENS = {
  Venue: { screen: VenueScreen, path: 'venues/:id' },
  VenueReview: { screen: VenueReviewScreen, path: 'venues/:id/review' },
  Driver: { screen: DriverScreen, path: 'venues/:id/driver' },
  Photos: { screen: PhotosScreen, path: 'photos' },
  SignIn: { screen: SignInScreen, path: 'sign-in' },
  Profile: { screen: ProfileScreen, path: 'profile' },
  Settings: { screen: SettingsScreen, path: 'settings' },
};
