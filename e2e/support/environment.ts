interface TestEnvironment {
  apiUrl: string;
  databaseUrl: string;
  previewUrl: string;
}

/** Passes the addresses from the global setup to the worker processes. */
export function publishEnvironment(environment: TestEnvironment) {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getEnvironment(): TestEnvironment {
  if (!process.env.E2E_ENVIRONMENT) {
    throw new Error(
      'E2E_ENVIRONMENT is not set: the global setup has not run.',
    );
  }
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}
