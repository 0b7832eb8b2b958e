// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial_schema.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
  // SQL checksum: 454474555d7efd2b7d0b746e3b950e6578d7bc2694a7dd0b33d28fc5cee86f0b
