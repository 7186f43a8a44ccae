export { prepareTemplateDatabase as setup } from './templateDatabase';
