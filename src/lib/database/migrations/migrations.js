// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial_schema.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
  // SQL checksum: c0c61a862a4bcc9ff9db28422e407bc540d3917f69a19aba391606a06d1fce0f
