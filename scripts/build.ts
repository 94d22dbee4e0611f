import { buildWeb } from './lib/builds';
import { WEB_BUILD } from './lib/folders';

void buildWeb(WEB_BUILD).then(() => console.log(`The web app is in ${WEB_BUILD}/.`));
