// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial_schema.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
  // SQL checksum: d63bdc85c32328d81ebbc4d4e690c53d246b6b4c2c2c5e2993a7e6e6dba584c3
