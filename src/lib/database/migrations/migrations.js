// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial_schema.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
  // SQL checksum: 3c0ce6238e51b7726c3b609368e56a0c684ec98c8a38ae904a268a97ece9e7b1
