// Usage: npm run test:faults [-- part of a scenario's name]
import assert from 'node:assert/strict';

import { withDeployment, type Deployment } from '../../../../scripts/deployment/deployment';
import { BACKUP_SCENARIOS } from './backupScenarios';
import { CLIENT_SCENARIOS } from './clientScenarios';
import { EditingSession } from './editingSession';
import { PROCESS_SCENARIOS } from './processScenarios';
import type { Scenario, ScenarioContext } from './scenario';
import { SERVICE_SCENARIOS } from './serviceScenarios';

const MAX_MEMORY_GROWTH_MEGABYTES = 100;
const SCENARIO_TIMEOUT_MS = 300_000;
const SCENARIOS = {
  ...SERVICE_SCENARIOS,
  ...CLIENT_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...PROCESS_SCENARIOS,
};

type Services = Omit<ScenarioContext, 'session'>;

async function startServices(deployment: Deployment): Promise<Services> {
  const [database, redis] = [await deployment.startPostgres(), await deployment.startRedis()];
  await deployment.startDevServer(database);
  const startServer = () => deployment.startServer(database, { REDIS_URL: redis.url });
  return { deployment, database, redis, servers: [await startServer(), await startServer()] };
}

async function runScenario(services: Services, scenario: Scenario): Promise<void> {
  const getMemorySizes = () =>
    services.servers.map(({ process }) => process.getResidentMegabytes());
  const initialSizes = getMemorySizes();
  const session = await EditingSession.start(services.servers.map(server => server.url));
  try {
    await session.waitForEdits(15);
    await scenario({ ...services, session });
    await session.waitForEdits(15);
    await session.verifyConvergence();
  } finally {
    await session.stop();
  }
  const growth = Math.max(...getMemorySizes().map((size, index) => size - initialSizes[index]));
  assert.ok(growth < MAX_MEMORY_GROWTH_MEGABYTES, `server memory grew by ${growth} MB`);
}

function rejectAfterTimeout(): Promise<never> {
  return new Promise((_, reject) => {
    setTimeout(
      () => reject(new Error(`timed out after ${SCENARIO_TIMEOUT_MS} ms`)),
      SCENARIO_TIMEOUT_MS
    );
  });
}

async function runScenarios(deployment: Deployment): Promise<number> {
  const services = await startServices(deployment);
  const scenarios = Object.entries(SCENARIOS).filter(([name]) =>
    name.includes(process.argv[2] ?? '')
  );
  let failedCount = 0;
  for (const [name, scenario] of scenarios) {
    try {
      await Promise.race([runScenario(services, scenario), rejectAfterTimeout()]);
      console.log(`ok      ${name}`);
    } catch (error) {
      failedCount++;
      console.log(`FAILED  ${name}\n${error instanceof Error ? error.stack : error}`);
    }
  }
  console.log(`${scenarios.length - failedCount} passed, ${failedCount} failed`);
  return failedCount;
}

// A failed scenario can leave sockets and timers behind, which would keep the process alive.
void withDeployment(runScenarios).then(failedCount => process.exit(failedCount > 0 ? 1 : 0));
