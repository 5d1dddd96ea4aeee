export { sendPage } from '@rotorbook/server/http/page';
