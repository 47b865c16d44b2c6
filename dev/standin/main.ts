import { getContentDirectory } from '../../scripts/lib/environment';
import { createStandInServer } from './createStandInServer';
import { loadContent } from './loadContent';
import { StandInApi } from './StandInApi';

const { hostname, port } = new URL(`http://${process.env.HTTP_ADDR?.replace(/^:/, '0.0.0.0:')}`);
const contentDirectory = getContentDirectory();
const api = new StandInApi(loadContent(contentDirectory));

api.events.on('code', (email, code) => console.log(`Sign-in code for ${email}: ${code}`));
createStandInServer(api, contentDirectory).listen(Number(port), hostname);
