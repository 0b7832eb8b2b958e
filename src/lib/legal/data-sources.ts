import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tag from 'lucide-react-native/icons/tag';
import Type from 'lucide-react-native/icons/type';

const GERMAN_DATA_LICENCE = {
  label: 'Datenlizenz by-2-0',
  url: 'https://www.govdata.de/dl-de/by-2-0',
};

/** Link labels are proper names, which are not translated. */
export const DATA_SOURCES = [
  {
    id: 'kbaRecalls',
    icon: ShieldAlert,
    links: [{ label: 'KBA', url: 'https://www.kba-online.de/rrdb/buerger/' }, GERMAN_DATA_LICENCE],
  },
  {
    id: 'nhtsaRecalls',
    icon: ShieldAlert,
    links: [{ label: 'NHTSA', url: 'https://www.nhtsa.gov/recalls' }],
  },
  {
    id: 'typeCodes',
    icon: Hash,
    links: [
      {
        label: 'GovData',
        url: 'https://data.gov.de/suche/daten/fz-hersteller-handelsnamen-kfz?ids=c1e3a0b6-0d34-4e99-8181-91bdfb639208',
      },
      GERMAN_DATA_LICENCE,
    ],
  },
  {
    id: 'offers',
    icon: Tag,
    links: [
      { label: 'AutoScout24', url: 'https://www.autoscout24.de' },
      { label: 'Kleinanzeigen', url: 'https://www.kleinanzeigen.de' },
    ],
  },
  {
    id: 'map',
    icon: MapIcon,
    links: [
      { label: 'Mapbox', url: 'https://www.mapbox.com/about/maps' },
      { label: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    ],
  },
  {
    id: 'tools',
    icon: Gauge,
    links: [
      { label: 'Gesetze im Internet', url: 'https://www.gesetze-im-internet.de' },
      { label: 'OSM Wiki', url: 'https://wiki.openstreetmap.org/wiki/Default_speed_limits' },
    ],
  },
  {
    id: 'design',
    icon: Type,
    links: [
      { label: 'Open Font License', url: 'https://openfontlicense.org' },
      { label: 'Lucide', url: 'https://lucide.dev/license' },
    ],
  },
] as const;

export type DataSource = (typeof DATA_SOURCES)[number];
