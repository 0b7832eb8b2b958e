// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial_schema.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
  // SQL checksum: 186a79d1006cafe603c1c0a1e5c70abb79df1794b01d3067c64b5833f5d533fc
