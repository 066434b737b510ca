export { createTemplateDatabase as default } from '@fach/server/test/template-database';
