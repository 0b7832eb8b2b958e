import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import CarFront from 'lucide-react-native/icons/car-front';
import Coins from 'lucide-react-native/icons/coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';

/** Update this with every change to the notice's text. */
export const NOTICE_REVISION_DATE = '2027-01-09';

export const DATA_CATEGORIES = [
  { id: 'account', icon: User, legalBasis: 'contract' },
  { id: 'garage', icon: CarFront, legalBasis: 'contract' },
  { id: 'analyses', icon: ScanSearch, legalBasis: 'contract' },
  { id: 'location', icon: MapPin, legalBasis: 'contract' },
  { id: 'purchases', icon: Coins, legalBasis: 'contractAndSecurity' },
  { id: 'fleet', icon: Building, legalBasis: 'fleet' },
  { id: 'connection', icon: ShieldCheck, legalBasis: 'security' },
  { id: 'device', icon: Smartphone, legalBasis: 'deviceStorage' },
] as const;

export const DATA_RECIPIENTS = [
  { id: 'hosting', icon: Server, region: 'germany' },
  { id: 'ai', icon: Sparkles, region: 'germany' },
  { id: 'mail', icon: Mail, region: 'germany' },
  { id: 'kba', icon: Landmark, region: 'germany' },
  { id: 'portals', icon: Tag, region: 'europe' },
  { id: 'nhtsa', icon: Landmark, region: 'usa' },
  { id: 'push', icon: Bell, region: 'usa' },
  { id: 'stores', icon: ShoppingBag, region: 'usa' },
  { id: 'mapbox', icon: MapIcon, region: 'usa' },
] as const;
