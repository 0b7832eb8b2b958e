import Gauge from 'lucide-react-native/icons/gauge';
import Hash from 'lucide-react-native/icons/hash';
import MapIcon from 'lucide-react-native/icons/map';
import Tag from 'lucide-react-native/icons/tag';
import Type from 'lucide-react-native/icons/type';

const GERMAN_DATA_LICENCE = {
  label: 'dl-de/by-2-0',
  url: 'https://www.govdata.de/dl-de/by-2-0',
};

// Names and link labels are proper names, which are not translated.
export const RECALL_AUTHORITIES = [
  {
    id: 'kbaRecalls',
    name: 'KBA',
    appearance: { bodyType: 'hatchback', paintColor: 'blue' },
    links: [{ label: 'KBA', url: 'https://www.kba-online.de/rrdb/buerger/' }, GERMAN_DATA_LICENCE],
  },
  {
    id: 'nhtsaRecalls',
    name: 'NHTSA',
    appearance: { bodyType: 'suv', paintColor: 'red' },
    links: [{ label: 'NHTSA', url: 'https://www.nhtsa.gov/recalls' }],
  },
] as const;

export const OTHER_SOURCES = [
  {
    id: 'typeCodes',
    name: 'Kraftfahrt-Bundesamt',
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
    name: 'AutoScout24, Kleinanzeigen',
    icon: Tag,
    links: [
      { label: 'AutoScout24', url: 'https://www.autoscout24.de' },
      { label: 'Kleinanzeigen', url: 'https://www.kleinanzeigen.de' },
    ],
  },
  {
    id: 'map',
    name: 'Mapbox, OpenStreetMap',
    icon: MapIcon,
    links: [
      { label: 'Mapbox', url: 'https://www.mapbox.com/about/maps' },
      { label: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    ],
  },
  {
    id: 'tools',
    name: 'Gesetze im Internet, OSM',
    icon: Gauge,
    links: [
      { label: 'Gesetze im Internet', url: 'https://www.gesetze-im-internet.de' },
      { label: 'OSM Wiki', url: 'https://wiki.openstreetmap.org/wiki/Default_speed_limits' },
    ],
  },
  {
    id: 'design',
    name: 'Inter, Barlow, Lucide',
    icon: Type,
    links: [
      { label: 'Open Font License', url: 'https://openfontlicense.org' },
      { label: 'Lucide', url: 'https://lucide.dev/license' },
    ],
  },
] as const;

export type RecallAuthority = (typeof RECALL_AUTHORITIES)[number];
export type DataSource = RecallAuthority | (typeof OTHER_SOURCES)[number];
