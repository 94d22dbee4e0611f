import './generate';

import { buildWeb } from './lib/builds';
import { TEST_BUILD } from './lib/folders';

void buildWeb(TEST_BUILD, { BUNTING_TEST_BUILD: '1' });
