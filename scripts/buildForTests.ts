import { buildForTests } from './lib/builds';

void buildForTests();
