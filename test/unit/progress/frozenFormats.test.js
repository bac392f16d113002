// The fixtures represent data that is already on learners' devices. Never regenerate them.

import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { parseBackup } from '../../../src/progress/backup';
import { encodeTables } from '../../../src/progress/tables';
import { getStreak } from '../../../src/rules/streak';
import { getTotalXp } from '../../../src/rules/xp';
import frozenBackup from '../../fixtures/backupFormat1.json';
import frozenSave from '../../fixtures/saveFormat1.json';
import { createDevice, launchApp } from '../../helpers/progressHarness';
import { buildOutline } from '../../helpers/syntheticOutline';

jest.useFakeTimers();

const OUTLINE = buildOutline([['constructor', 'word1'], ['word2'], ['word3']]);

function expectFrozenProgress(state) {
  expect(state.damagedTables).toEqual([]);
  expect(state.settings).toMatchObject({ isFirstRunDone: true, metaLang: 'de', theme: 'dark' });
  expect(getTotalXp(state)).toBe(104);
  expect(getStreak(state.dayRecords, '2027-01-06')).toBe(3);
  const { badges, ...tables } = frozenBackup.tables;
  expect([...state.badges.keys()]).toEqual(badges.map(({ id }) => id));
  expect(encodeTables(Object.keys(tables), state)).toMatchObject(tables);
}

test('a save of format 1 always loads', async () => {
  const entries = Object.fromEntries(
    Object.entries(frozenSave).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const storage = createMemoryStorage({ entries });
  const state = (await launchApp(createDevice({ storage, outline: OUTLINE }))).getState();
  expectFrozenProgress(state);
  expect(state.settings).toMatchObject({ premium: true, mail: { host: 'mail.example.org' } });
  expect(state.reports).toMatchObject([{ wordId: 'word1', status: 'outbox' }]);
});

test('a backup of format 1 always imports', async () => {
  const app = await launchApp(createDevice({ outline: OUTLINE }));
  await app.actions.importBackup(parseBackup(JSON.stringify(frozenBackup)).backup);
  expectFrozenProgress(app.getState());
});
