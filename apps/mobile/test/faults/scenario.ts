import type { Deployment, Service } from '../../../../scripts/deployment/deployment';
import type { EditingSession } from './editingSession';

export interface ScenarioContext {
  deployment: Deployment;
  database: Service;
  redis: Service;
  /** Two production processes that share rooms through Redis. */
  servers: Service[];
  session: EditingSession;
}

/** Injects a fault while the session's devices edit, and repairs it before returning. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
