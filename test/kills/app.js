// One launch of the app, as a process of its own. The test describes it in JSON.
import { FEATURES } from '../../src/navigation/routes';
import { config } from '../../src/utils/platform/config';
import { device } from '../../src/utils/platform/device';
import { createServices } from '../../src/utils/services';
import { disk } from '../blobUtil';
import { keepDatabasesIn } from '../expoSqlite';
import { countSteps, say } from './steps';
import { WORK } from './work';

async function launch(job) {
  keepDatabasesIn(job.phone);
  disk.keepIn(job.phone);
  config.backendUrl = job.backendUrl;
  const stepsTaken = countSteps(job.fatalStep);
  // Time and ids move only with the work, so that every launch of one job stores the same.
  let confirmed = 0;
  let ids = 0;
  const services = createServices(
    {
      ...device,
      now: () => new Date(job.time + confirmed),
      newId: () => (job.kind === 'download' ? `file-${(ids += 1)}` : `id-${confirmed}`),
    },
    FEATURES,
  );
  const work = WORK[job.kind];
  const look = async () => say({ found: await work.look(services, device) });
  await services.start();
  say({ launch: services.launch.get() });

  if (job.mode === 'run' || job.mode === 'record') {
    await work.run(services, job, async (what) => {
      say({ confirmed: what ?? true });
      if (job.mode === 'record') await look();
      confirmed += 1;
    });
    say({ steps: stepsTaken() });
  } else {
    await look();
    if (job.mode === 'recover' && work.resume) {
      await work.resume(services);
      await look();
      say({ leftovers: await work.leftovers(services) });
    }
    const [{ integrity_check: integrity }] = await services.user.write('test', async (db) => {
      await db.runAsync("INSERT OR REPLACE INTO player_preference VALUES ('speed', '1')", []);
      return db.getAllAsync('PRAGMA integrity_check', []);
    });
    say({ integrity });
  }
  process.exit();
}

launch(JSON.parse(process.argv[2]));
