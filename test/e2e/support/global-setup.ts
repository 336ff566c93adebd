import { serveWebApp } from './web-app';

export default async function setUpGlobally() {
  process.env.DOLLYHAND_APP_URL = await serveWebApp();
}
