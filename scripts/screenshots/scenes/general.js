import { createSampleValues } from '../../../dev/sampleData';
import { encodeBackup } from '../../../src/lib/backup/backupFormat';

async function pickBackupFile(app, text) {
  await app.pressButton('Settings');
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Restore from a file'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export const SCENES = {
  home: (app) => app.page.getByRole('heading', { name: 'Fretwren' }).waitFor(),
  settings: (app) => app.pressButton('Settings'),
  'settings-tuning': async (app) => {
    await app.pressButton('Settings');
    await app.pressButton('Tuning: Standard');
  },
  'settings-custom-tuning': async (app) => {
    await SCENES['settings-tuning'](app);
    await app.typeText('Search tunings', 'custom');
    await app.selectOption('Custom');
    await app.pressButton('Decrease string 6 pitch');
  },
  'settings-restore': (app) => pickBackupFile(app, encodeBackup(createSampleValues(1), new Date())),
  'settings-restore-error': (app) => pickBackupFile(app, '{"app":"fretwren"'),
  about: async (app) => {
    await app.pressButton('Settings');
    await app.pressButton('About Fretwren');
  },
};
