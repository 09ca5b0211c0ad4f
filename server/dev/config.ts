import {loadConfig, type Config, type Environment} from '../src/config';

/** The production configuration with defaults for development and tests. */
export function createDevelopmentConfig(environment: Environment): Config {
  return loadConfig({
    JWT_SECRET: 'development-secret-not-for-production',
    IP_RATE_LIMIT: '1000000',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
