import { MeScreen } from '../screens/account/MeScreen';
import { MyReviewsScreen } from '../screens/account/MyReviewsScreen';
import { PointsScreen } from '../screens/account/PointsScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { AddressScreen } from '../screens/addresses/AddressScreen';
import { BeerReviewScreen } from '../screens/beers/BeerReviewScreen';
import { BeerScreen } from '../screens/beers/BeerScreen';
import { ReportTapScreen } from '../screens/beers/ReportTapScreen';
import { ScanScreen } from '../screens/beers/ScanScreen';
import { SearchScreen } from '../screens/beers/SearchScreen';
import { SuggestBeerScreen } from '../screens/beers/SuggestBeerScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { ComposeScreen } from '../screens/community/ComposeScreen';
import { PostScreen } from '../screens/community/PostScreen';
import { ArticleScreen } from '../screens/discover/ArticleScreen';
import { ArticlesScreen } from '../screens/discover/ArticlesScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { BeerListScreen } from '../screens/lists/BeerListScreen';
import { ListsScreen } from '../screens/lists/ListsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ContactsScreen } from '../screens/people/ContactsScreen';
import { FriendsScreen } from '../screens/people/FriendsScreen';
import { PersonScreen } from '../screens/people/PersonScreen';
import { PhotosScreen } from '../screens/PhotosScreen';
import { CartScreen } from '../screens/shop/CartScreen';
import { CheckoutScreen } from '../screens/shop/CheckoutScreen';
import { OrderScreen } from '../screens/shop/OrderScreen';
import { OrdersScreen } from '../screens/shop/OrdersScreen';
import { ProductScreen } from '../screens/shop/ProductScreen';
import { ShopScreen } from '../screens/shop/ShopScreen';
import { ApplyScreen } from '../screens/tastings/ApplyScreen';
import { TastingScreen } from '../screens/tastings/TastingScreen';
import { TastingsScreen } from '../screens/tastings/TastingsScreen';
import { DriverScreen } from '../screens/venues/DriverScreen';
import { VenueReviewScreen } from '../screens/venues/VenueReviewScreen';
import { VenueScreen } from '../screens/venues/VenueScreen';

// A screen's path is its link: hopward://venues/12.

export const TABS = {
  Discover: { screen: DiscoverScreen, path: 'discover', icon: 'compass' },
  Map: { screen: MapScreen, path: 'map', icon: 'map' },
  Community: { screen: CommunityScreen, path: 'community', icon: 'people' },
  Shop: { screen: ShopScreen, path: 'shop', icon: 'storefront' },
  Me: { screen: MeScreen, path: 'me', icon: 'person-circle' },
};

export const SCREENS = {
  Venue: { screen: VenueScreen, path: 'venues/:id' },
  VenueReview: { screen: VenueReviewScreen, path: 'venues/:id/review' },
  Driver: { screen: DriverScreen, path: 'venues/:id/driver' },
  ReportTap: { screen: ReportTapScreen, path: 'venues/:id/report-tap' },
  Search: { screen: SearchScreen, path: 'search' },
  Scan: { screen: ScanScreen, path: 'scan' },
  SuggestBeer: { screen: SuggestBeerScreen, path: 'suggest/:barcode' },
  Beer: { screen: BeerScreen, path: 'beers/:id' },
  BeerReview: { screen: BeerReviewScreen, path: 'beers/:id/review' },
  Articles: { screen: ArticlesScreen, path: 'reading/:kind' },
  Article: { screen: ArticleScreen, path: 'articles/:id' },
  Lists: { screen: ListsScreen, path: 'lists' },
  BeerList: { screen: BeerListScreen, path: 'lists/:id' },
  Points: { screen: PointsScreen, path: 'points' },
  MyReviews: { screen: MyReviewsScreen, path: 'my-reviews' },
  Compose: { screen: ComposeScreen, path: 'compose' },
  Post: { screen: PostScreen, path: 'posts/:id' },
  Person: { screen: PersonScreen, path: 'people/:id' },
  Friends: { screen: FriendsScreen, path: 'friends' },
  Contacts: { screen: ContactsScreen, path: 'contacts' },
  Chats: { screen: ChatsScreen, path: 'chats' },
  Chat: { screen: ChatScreen, path: 'chats/:id' },
  Product: { screen: ProductScreen, path: 'products/:id' },
  Cart: { screen: CartScreen, path: 'cart' },
  Checkout: { screen: CheckoutScreen, path: 'checkout' },
  Orders: { screen: OrdersScreen, path: 'orders' },
  Order: { screen: OrderScreen, path: 'orders/:id' },
  Addresses: { screen: AddressesScreen, path: 'addresses' },
  Address: { screen: AddressScreen, path: 'addresses/:id' },
  Tastings: { screen: TastingsScreen, path: 'tastings' },
  MyTastings: { screen: TastingsScreen, path: 'my-tastings' },
  Tasting: { screen: TastingScreen, path: 'tastings/:id' },
  Apply: { screen: ApplyScreen, path: 'tastings/:id/apply' },
  Photos: { screen: PhotosScreen, path: 'photos' },
  SignIn: { screen: SignInScreen, path: 'sign-in' },
  Profile: { screen: ProfileScreen, path: 'profile' },
  Settings: { screen: SettingsScreen, path: 'settings' },
};
