import { deviceDatabaseFiles } from './database-files';

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () => ({ prepareSync: () => ({ finalizeSync: jest.fn() }) }),
}));

it('finalizes a statement after the code that prepared it has finished', async () => {
  const connection = await deviceDatabaseFiles.openDatabase('account.db');

  const statement = connection.prepareSync('select 1');

  expect(statement.finalizeSync).not.toHaveBeenCalled();
  await Promise.resolve();
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
